import type { ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import type { MemberContext } from '../core/context';
import { readDocument, readQuery } from '../core/firestore';
import { assertOwnMedia } from '../core/media';
import { requireUser, updateUser } from '../members/updateUser';
import { getIdChecks, type IdCheckDocument } from './collections';

export async function submitIdCheck(
  context: MemberContext,
  { idCheckId, docKey, selfieKey }: ParsedInput<'submitIdCheck'>,
): Promise<void> {
  const { db, caller, now } = context;
  assertOwnMedia(context, [docKey, selfieKey]);
  const reference = getIdChecks(db).doc(idCheckId);

  await db.runTransaction(async (transaction) => {
    const user = await requireUser(context, transaction, caller.id);
    const existingCheck = await readDocument(reference, transaction);
    if (existingCheck?.userId === caller.id) return;
    if (existingCheck) throw new OperationError('forbidden');
    if (user.verification === 'pending' || user.verification === 'verified') {
      throw new OperationError('staleState');
    }
    const ownChecks = getIdChecks(db).where('userId', '==', caller.id);
    assertDistinctKeys([...(await readQuery(ownChecks, transaction)), { docKey, selfieKey }]);

    await updateUser(context, transaction, user, { verification: 'pending' });
    transaction.create(reference, {
      id: idCheckId,
      userId: caller.id,
      docKey,
      selfieKey,
      status: 'pending',
      reviewerId: null,
      createdAt: now,
      decidedAt: null,
      purgeAt: null,
    });
  });
}

/** A key that two checks share would be purged with the first, while the second may be pending. */
function assertDistinctKeys(checks: Pick<IdCheckDocument, 'docKey' | 'selfieKey'>[]): void {
  const keys = checks.flatMap(({ docKey, selfieKey }) => [docKey, selfieKey]);
  if (new Set(keys).size < keys.length) throw new OperationError('invalidPhoto');
}
