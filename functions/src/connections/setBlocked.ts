import type { ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import type { MemberContext } from '../core/context';
import { createBlock, deleteBlock, hasBlock } from './blocks';
import { readPair, syncPair } from './pairs';

/** Succeeds for a hidden or missing member too, so the result reveals nothing about them. */
export async function setBlocked(
  context: MemberContext,
  { memberId, blocked }: ParsedInput<'setBlocked'>,
): Promise<void> {
  const { db, caller, now } = context;
  if (memberId === caller.id) throw new OperationError('invalidInput', { field: 'memberId' });
  const key = { blockerId: caller.id, blockedId: memberId };
  const reverseKey = { blockerId: memberId, blockedId: caller.id };

  await db.runTransaction(async (transaction) => {
    const pair = await readPair(context, transaction, caller.id, memberId);
    const hasOwnBlock = await hasBlock(db, transaction, key);
    const hasReverseBlock = await hasBlock(db, transaction, reverseKey);
    if (blocked === hasOwnBlock || (blocked && !pair.partner)) return;

    if (blocked) createBlock(db, transaction, { ...key, createdAt: now });
    else deleteBlock(db, transaction, key);
    syncPair(context, transaction, { ...pair, isBlocked: blocked || hasReverseBlock });
  });
}
