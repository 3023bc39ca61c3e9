import { StyleSheet } from 'react-native';

import {
  getLanguageName,
  getNativeLanguageName,
  type LanguageCode,
} from '../../../domain/languages';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { PressableScale } from '../Common/PressableScale';

type LanguageRowProps = {
  code: LanguageCode;
  isSelected: boolean;
  onToggle: (code: LanguageCode) => void;
};

export function LanguageRow({ code, isSelected, onToggle }: LanguageRowProps) {
  const name = getLanguageName(code);
  const nativeName = getNativeLanguageName(code);

  return (
    <PressableScale
      role="checkbox"
      aria-checked={isSelected}
      aria-label={name}
      onPress={() => onToggle(code)}
      style={styles.row}
    >
      <AppText variant="row" color={isSelected ? 'brand' : 'heading'} style={styles.name}>
        {name}
      </AppText>
      <AppText
        variant="detail"
        color="hint"
        align="left"
        numberOfLines={1}
        style={styles.nativeName}
      >
        {nativeName === name ? '' : nativeName}
      </AppText>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={sizes.icon.tab}
        color={isSelected ? 'brand' : 'fieldBorder'}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.control },
  name: { flexShrink: 1 },
  nativeName: { flex: 1 },
});
