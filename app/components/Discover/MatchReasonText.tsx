import { Trans } from 'react-i18next';

import type { MatchReason } from '../../../domain/contract/discover';
import { getReasonMessage } from '../../utils/discover/matchLabels';
import { AppText } from '../Common/AppText';

type MatchReasonTextProps = { reason: MatchReason };

export function MatchReasonText({ reason }: MatchReasonTextProps) {
  const { key, terms } = getReasonMessage(reason);
  const [first, second] = terms;

  return (
    <AppText variant="detail">
      <Trans
        i18nKey={`discover.reasons.${key}`}
        values={{ first, second }}
        components={{ bold: <AppText variant="label" /> }}
      />
    </AppText>
  );
}
