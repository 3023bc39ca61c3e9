import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

type CharacterCounterProps = { text: string; limit: number };

/** Counts UTF-16 code units, as the schemas and the security rules do. */
export function CharacterCounter({ text, limit }: CharacterCounterProps) {
  const { t } = useTranslation();
  const { length } = text;
  const isOverLimit = length > limit;

  return (
    <AppText variant="caption" color={isOverLimit ? 'danger' : 'hint'} align="right">
      {isOverLimit
        ? t('common.counter.overLimit', { length, limit, excess: length - limit })
        : t('common.counter.withinLimit', { length, limit })}
    </AppText>
  );
}
