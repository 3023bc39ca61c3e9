import type { Transaction } from 'firebase-admin/firestore';

import type { AdminOperationName } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import type { MemberContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { computeKeyedHash } from '../core/hashing';
import { getAdminActions, type AdminActionDocument } from './collections';

export interface DecisionEffects {
  /** Adds the decision's writes to the transaction. */
  apply: () => unknown;
  /** Mails the member after the first commit, and not after a retry. It must not throw. */
  notify?: () => Promise<void>;
  /** Idempotent follow-up work. It also runs after a retry, in case the first run failed. */
  reconcile?: () => Promise<void>;
}

export interface Decision extends DecisionEffects {
  auditEntry: Omit<AdminActionDocument, 'id' | 'adminId' | 'createdAt'>;
  /** False if the target is no longer in the state that the admin saw. */
  isCurrent: boolean;
}

/** Reads the target and describes the decision on it. It writes nothing. */
type DecisionPlanner<Input> = (
  context: MemberContext,
  transaction: Transaction,
  input: Input,
) => Promise<Decision>;

const AUDITED = Symbol('audited');

/** The symbol is private, so only `createAuditedHandler` can produce this type. */
export interface AuditedHandler<Input> {
  (context: MemberContext, input: Input): Promise<void>;
  [AUDITED]: boolean;
}

/** Returns a handler that commits the planned decision and its audit row in one transaction. */
export function createAuditedHandler<Input>(
  operation: AdminOperationName,
  planDecision: DecisionPlanner<Input>,
): AuditedHandler<Input> {
  async function handleRequest(context: MemberContext, input: Input): Promise<void> {
    const { db, caller, now } = context;
    // The row's id derives from the request, so a retry finds the row of its first attempt.
    const id = computeKeyedHash(context, operation, caller.id, JSON.stringify(input));
    const rowReference = getAdminActions(db).doc(id);

    const { effects, isRetry } = await db.runTransaction(async (transaction) => {
      const decision = await planDecision(context, transaction, input);
      const { auditEntry, isCurrent } = decision;
      if (auditEntry.subjectId === caller.id) throw new OperationError('ownCase');
      if (await readDocument(rowReference, transaction))
        return { effects: decision, isRetry: true };
      if (!isCurrent) throw new OperationError('staleState');

      await decision.apply();
      transaction.create(rowReference, { ...auditEntry, id, adminId: caller.id, createdAt: now });
      return { effects: decision, isRetry: false };
    });

    if (!isRetry) await effects.notify?.();
    await effects.reconcile?.();
  }
  return Object.assign(handleRequest, { [AUDITED]: true });
}
