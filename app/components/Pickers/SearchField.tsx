import { TextField } from '../Common/TextField';

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
};

export function SearchField({ label, onSubmit, ...inputProps }: SearchFieldProps) {
  return (
    <TextField
      {...inputProps}
      label={label}
      placeholder={label}
      isLabelHidden
      icon="search"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      onSubmitEditing={onSubmit}
    />
  );
}
