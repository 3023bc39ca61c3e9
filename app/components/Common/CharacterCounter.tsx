import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

type CharacterCounterProps = { text: string; limit: number };

/** Counts the UTF-16 code units of the trimmed `text`, as the schemas do. */
export function CharacterCounter({ text, limit }: CharacterCounterProps) {
  const { t } = useTranslation();
  const { length } = text.trim();
  const isOverLimit = length > limit;

  return (
    <AppText variant="caption" color={isOverLimit ? 'danger' : 'hint'} align="right">
      {isOverLimit
        ? t('common.counter.overLimit', { length, limit, excess: length - limit })
        : t('common.counter.withinLimit', { length, limit })}
    </AppText>
  );
}
