import { useTranslation } from 'react-i18next';

import type { AdminMemberView } from '../../../domain/contract/admin';
import { Chip } from '../Common/Chip';

type StatusChipProps = { member: AdminMemberView };

const STATUS_STYLES = {
  incomplete: { icon: 'create-outline', tone: 'neutral' },
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'danger' },
  suspended: { icon: 'ban', tone: 'danger' },
  deleted: { icon: 'trash-outline', tone: 'neutral' },
} as const;

export function StatusChip({ member }: StatusChipProps) {
  const { t } = useTranslation();
  const status = member.status === 'pending' && !member.profile ? 'incomplete' : member.status;
  return <Chip {...STATUS_STYLES[status]} size="compact" label={t(`admin.statuses.${status}`)} />;
}
