import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { isBlank } from '../../../domain/text';
import { colors, sizes, spacing } from '../../constants/theme';
import { CharacterCounter } from './CharacterCounter';
import { fieldStyles } from './fieldStyles';
import { growingInputProps } from './growingInputProps';
import { IconButton } from './IconButton';

type MessageInputProps = {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Also the input's accessible name. */
  placeholder: string;
  /** In UTF-16 code units. Longer text is kept, but cannot be sent. */
  limit: number;
  /** Shows the photo button. */
  onAddPhoto?: () => void;
  /** Allows sending with empty text. */
  hasAttachment?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  /** Blocks sending only; the user can keep typing. */
  disabledReason?: string;
  ref?: Ref<TextInput>;
};

const COUNTER_THRESHOLD = 0.9;

export function MessageInput({
  value,
  onChangeText,
  onSend,
  placeholder,
  limit,
  onAddPhoto,
  hasAttachment = false,
  isBusy,
  disabled = false,
  disabledReason,
  ref,
}: MessageInputProps) {
  const { t } = useTranslation();
  const { length } = value.trim();
  const canSend = !disabled && length <= limit && (hasAttachment || !isBlank(value));

  return (
    <View style={styles.container}>
      {length >= limit * COUNTER_THRESHOLD && <CharacterCounter text={value} limit={limit} />}
      <View style={styles.row}>
        {onAddPhoto && (
          <IconButton
            icon="image-outline"
            label={t('common.addPhoto')}
            disabled={disabled}
            onPress={onAddPhoto}
            style={styles.photoButton}
          />
        )}
        <TextInput
          {...growingInputProps}
          ref={ref}
          aria-label={placeholder}
          aria-disabled={disabled}
          readOnly={disabled}
          value={value}
          onChangeText={onChangeText}
          placeholder={placeholder}
          placeholderTextColor={colors.hint}
          cursorColor={colors.brand}
          style={[fieldStyles.input, styles.input, growingInputProps.style]}
        />
        <IconButton
          icon="arrow-up"
          variant="filled"
          label={t('common.send')}
          isBusy={isBusy}
          disabled={!canSend}
          disabledReason={disabledReason}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  photoButton: { marginHorizontal: -spacing.xs },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingHorizontal: spacing.lg,
    lineHeight: 20,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.well,
  },
});
