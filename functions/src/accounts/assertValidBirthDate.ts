import type { Day } from '../../../domain/days';
import { OperationError } from '../../../domain/errors';
import { validateBirthDate } from '../../../domain/profileRules';

/** `today` is in the time zone of the member whose `birthDate` it is. */
export function assertValidBirthDate(birthDate: Day, today: Day): void {
  const issue = validateBirthDate(birthDate, today);
  if (issue) throw new OperationError(issue.reason, { ...issue, field: 'birthDate' });
}
