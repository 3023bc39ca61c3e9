import { useController, useFormContext } from 'react-hook-form';

import { describeFieldError } from '../../services/errorMessages';
import type { ProfileFormValues } from './profileFormSchema';

/** Binds one field of the enclosing profile form. */
export function useProfileField<Name extends keyof ProfileFormValues>(name: Name) {
  const { clearErrors } = useFormContext<ProfileFormValues>();
  const { field, fieldState } = useController<ProfileFormValues, Name>({ name });

  return {
    value: field.value,
    /** Lets the form focus an invalid text input, which also scrolls it into view. */
    registerInput: field.ref,
    error: describeFieldError(fieldState.error),
    onChange: (value: ProfileFormValues[Name]) => {
      // The form revalidates on change only after a submit, not after a step's `trigger`.
      if (fieldState.error) clearErrors(name);
      field.onChange(value);
    },
  };
}
