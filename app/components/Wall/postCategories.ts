import type { PostCategory } from '../../../domain/vocabulary';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../Common/Icon';

export const CATEGORY_STYLES: Record<PostCategory, { icon: IconName; tone: Tone }> = {
  question: { icon: 'help-circle-outline', tone: 'info' },
  tip: { icon: 'bulb-outline', tone: 'success' },
  photo: { icon: 'camera-outline', tone: 'warning' },
  experience: { icon: 'trail-sign-outline', tone: 'points' },
};
