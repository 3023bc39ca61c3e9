import type { PointReason } from '../../../domain/model/points';
import type { IconName } from '../Common/Icon';

export const REASON_ICONS: Record<PointReason, IconName> = {
  post: 'create-outline',
  comment: 'chatbubble-outline',
  like_received: 'thumbs-up-outline',
  referral: 'gift-outline',
};
