import { computeAge, type Day } from './days';
import type { ErrorDetails } from './errors';
import { MAX_AGE, MIN_AGE } from './limits';
import type { UserDocument } from './model/user';

/** Returns the reason why `birthDate` is refused on `today`, or null if it is accepted. */
export function validateBirthDate(birthDate: Day, today: Day): ErrorDetails | null {
  const age = computeAge(birthDate, today);
  if (birthDate > today || age > MAX_AGE) return { reason: 'invalidDate' };
  return age < MIN_AGE ? { reason: 'underage', limit: MIN_AGE } : null;
}

/** Birth date and gender lock at approval, because filters and trip audiences depend on them. */
export function hasLockedFields(user: Pick<UserDocument, 'status'>): boolean {
  return user.status === 'approved';
}

/** An ID check covers one display name, so saving another one clears the badge. */
export function shouldClearBadge(
  user: Pick<UserDocument, 'verification' | 'profile'>,
  displayName: string,
): boolean {
  return user.verification === 'verified' && user.profile?.displayName !== displayName;
}
