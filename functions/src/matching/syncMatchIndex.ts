import type { Transaction } from 'firebase-admin/firestore';

import type { UserDocument } from '../../../domain/model/user';
import type { ServerContext } from '../core/context';

export async function syncMatchIndex(
  _server: ServerContext,
  _transaction: Transaction,
  _user: UserDocument,
): Promise<void> {}
