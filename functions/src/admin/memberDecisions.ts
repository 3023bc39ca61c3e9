import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '../../../domain/contract';
import type { AdminActionName } from '../../../domain/contract/admin';
import { OperationError } from '../../../domain/errors';
import type { UserDocument } from '../../../domain/model/user';
import { assertValidBirthDate } from '../accounts/assertValidBirthDate';
import type { MemberContext } from '../core/context';
import { getDayInTimeZone } from '../core/time';
import { requireUser, updateUser } from '../members/updateUser';
import type { Decision } from './auditedHandler';
import { sendNotice } from './moderationMail';
import { createRestorationEffects, createSuspensionEffects } from './suspension';

function createAuditEntry(
  action: AdminActionName,
  { memberId, note }: { memberId: string; note: string },
): Decision['auditEntry'] {
  return { action, targetType: 'user', targetId: memberId, subjectId: memberId, note };
}

function isAwaitingApproval(user: UserDocument): boolean {
  return user.status === 'pending' && user.profile !== null;
}

export async function planApproval(
  context: MemberContext,
  transaction: Transaction,
  input: ParsedInput<'approveProfile'>,
): Promise<Decision> {
  const user = await requireUser(context, transaction, input.memberId);
  return {
    auditEntry: createAuditEntry('approveProfile', input),
    isCurrent: user.revision === input.revision && isAwaitingApproval(user),
    apply: () => updateUser(context, transaction, user, { status: 'approved', rejectReason: null }),
    notify: () => sendNotice(context, user, 'profileApproved'),
  };
}

export async function planRejection(
  context: MemberContext,
  transaction: Transaction,
  input: ParsedInput<'rejectProfile'>,
): Promise<Decision> {
  const user = await requireUser(context, transaction, input.memberId);
  const rejectReason = input.note;
  return {
    auditEntry: createAuditEntry('rejectProfile', input),
    isCurrent: user.revision === input.revision && isAwaitingApproval(user),
    apply: () => updateUser(context, transaction, user, { status: 'rejected', rejectReason }),
    notify: () => sendNotice(context, user, 'profileRejected', rejectReason),
  };
}

export async function planSuspension(
  context: MemberContext,
  transaction: Transaction,
  input: ParsedInput<'suspendMember'>,
): Promise<Decision> {
  const user = await requireUser(context, transaction, input.memberId);
  return {
    auditEntry: createAuditEntry('suspendMember', input),
    isCurrent: user.revision === input.revision && user.status !== 'suspended',
    ...createSuspensionEffects(context, transaction, user),
  };
}

export async function planRestoration(
  context: MemberContext,
  transaction: Transaction,
  input: ParsedInput<'restoreMember'>,
): Promise<Decision> {
  const user = await requireUser(context, transaction, input.memberId);
  return {
    auditEntry: createAuditEntry('restoreMember', input),
    isCurrent: user.revision === input.revision && user.status === 'suspended',
    ...createRestorationEffects(context, transaction, user),
  };
}

export async function planCorrection(
  context: MemberContext,
  transaction: Transaction,
  input: ParsedInput<'correctProfile'>,
): Promise<Decision> {
  const { birthDate, gender } = input;
  const user = await requireUser(context, transaction, input.memberId);
  if (!user.profile) throw new OperationError('notAvailable');
  assertValidBirthDate(birthDate, getDayInTimeZone(context.now, user.timeZone));

  const profile = { ...user.profile, birthDate, gender };
  return {
    auditEntry: createAuditEntry('correctProfile', input),
    isCurrent: user.revision === input.revision,
    apply: () => updateUser(context, transaction, user, { profile }),
  };
}
