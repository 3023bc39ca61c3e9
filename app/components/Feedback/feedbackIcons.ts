import type { FeedbackKind } from '../../../domain/vocabulary';
import type { IconName } from '../Common/Icon';

export const FEEDBACK_ICONS: Record<FeedbackKind, IconName> = {
  bug: 'bug-outline',
  idea: 'bulb-outline',
  support: 'help-buoy-outline',
};
