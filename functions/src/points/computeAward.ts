import { DAILY_AWARD_CAPS, POINT_AMOUNTS } from '../../../domain/points';

/** `priorCount` is how many the member has published today, including those since deleted. */
export function computeAward(reason: keyof typeof DAILY_AWARD_CAPS, priorCount: number): number {
  return priorCount < DAILY_AWARD_CAPS[reason] ? POINT_AMOUNTS[reason] : 0;
}
