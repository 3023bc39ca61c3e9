import type { TripType } from '../../../domain/vocabulary';
import type { GradientName } from '../../constants/theme';
import type { IconName } from '../Common/Icon';

export const TRIP_APPEARANCE: Record<TripType, { gradient: GradientName; icon: IconName }> = {
  solo: { gradient: 'sea', icon: 'walk' },
  group: { gradient: 'clay', icon: 'people' },
  backpacking: { gradient: 'forest', icon: 'trail-sign' },
  family: { gradient: 'dusk', icon: 'balloon' },
  work: { gradient: 'lagoon', icon: 'briefcase' },
};
