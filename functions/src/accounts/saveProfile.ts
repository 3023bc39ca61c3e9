import { isDeepStrictEqual } from 'node:util';

import type { ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import type { Profile, UserDocument } from '../../../domain/model/user';
import { hasLockedFields, shouldClearBadge } from '../../../domain/profileRules';
import type { AccountContext } from '../core/context';
import { getCallerToday } from '../core/time';
import { requireUser, updateUser, type UserChanges } from '../members/updateUser';
import { assertValidBirthDate } from './assertValidBirthDate';
import { applyPhotoChanges, preparePhotoChanges } from './profilePhotos';
import { awardReferralBonus, readValidReferral } from './referrals';
import { toProfile } from './toProfile';

const LOCKED_FIELDS = ['birthDate', 'gender'] as const;

export async function saveProfile(
  context: AccountContext,
  input: ParsedInput<'saveProfile'>,
): Promise<void> {
  const profile = toProfile(input);

  await context.db.runTransaction(async (transaction) => {
    const user = await requireUser(context, transaction, context.caller.id);
    if (user.status === 'suspended') throw new OperationError('notApproved');
    if (user.status !== 'rejected' && isDeepStrictEqual(user.profile, profile)) return;

    if (hasLockedFields(user)) assertLockedFieldsUnchanged(user, profile);
    else assertValidBirthDate(profile.birthDate, getCallerToday(context));

    const photoChanges = await preparePhotoChanges(context, transaction, user, profile.photoKeys);
    const referral = await readValidReferral(context, transaction, user);

    await updateUser(context, transaction, user, {
      profile,
      verification: shouldClearBadge(user, profile.displayName) ? 'none' : user.verification,
      ...getStatusChanges(context, user, referral !== null),
    });
    applyPhotoChanges(context, transaction, photoChanges);
    if (referral?.isBonusDue) awardReferralBonus(context, transaction, referral.referrerId, user);
  });
}

function assertLockedFieldsUnchanged(user: UserDocument, profile: Profile): void {
  const field = LOCKED_FIELDS.find((name) => user.profile?.[name] !== profile[name]);
  if (field) throw new OperationError('fieldLocked', { field });
}

/** An edit keeps an approval, and keeps a pending profile's position in the queue. */
function getStatusChanges(
  { now }: AccountContext,
  user: UserDocument,
  hasValidReferral: boolean,
): UserChanges {
  if (hasValidReferral) return { status: 'approved', submittedAt: now };

  const queueEntry: UserChanges = { status: 'pending', submittedAt: now, rejectReason: null };
  if (!user.profile) return { ...queueEntry, referredBy: null };
  return user.status === 'rejected' ? queueEntry : {};
}
