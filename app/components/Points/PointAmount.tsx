import { useTranslation } from 'react-i18next';

import { AppText } from '../Common/AppText';

type PointAmountProps = { amount: number };

export function PointAmount({ amount }: PointAmountProps) {
  const { t } = useTranslation();
  const isAward = amount > 0;

  return (
    <AppText variant="row" color={isAward ? 'success' : 'hint'}>
      {t(isAward ? 'common.pointsEarned' : 'points.reversedAmount', { amount: Math.abs(amount) })}
    </AppText>
  );
}
