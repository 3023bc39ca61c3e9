import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type QueryConstraint,
  type QuerySnapshot,
  type Timestamp,
} from 'firebase/firestore';

import type { AdminOperationName } from '../../../domain/contract';
import { getServices } from '../../services/appServices';
import { keepListening } from '../../services/firebase/keepListening';
import { invalidateOperations } from '../../services/query/operationCache';
import { queryClient } from '../../services/query/queryClient';
import { requireUserId } from '../../stores/sessionStore';

export const ADMIN_QUERIES: AdminOperationName[] = [
  'getQueueCounts',
  'listPendingProfiles',
  'listIdChecks',
  'listReports',
  'listOpenFeedback',
  'searchMembers',
  'getMember',
  'listAdminActions',
];

interface ChangeSignal {
  path: string;
  timeField: string;
  /** Returns the filters without which the rules deny the query. */
  createFilters?: () => QueryConstraint[];
  invalidates: AdminOperationName[];
}

/** The newest document changes on each arrival in a queue, each deletion and each decision. */
const CHANGE_SIGNALS: ChangeSignal[] = [
  {
    path: 'users',
    timeField: 'submittedAt',
    invalidates: ['getQueueCounts', 'listPendingProfiles'],
  },
  { path: 'idChecks', timeField: 'createdAt', invalidates: ['getQueueCounts', 'listIdChecks'] },
  {
    path: 'reports',
    timeField: 'createdAt',
    createFilters: () => [where('reportedId', '!=', requireUserId())],
    invalidates: ['getQueueCounts', 'listReports'],
  },
  { path: 'feedback', timeField: 'createdAt', invalidates: ['getQueueCounts', 'listOpenFeedback'] },
  { path: 'users', timeField: 'deletedAt', invalidates: ADMIN_QUERIES },
  { path: 'adminActions', timeField: 'createdAt', invalidates: ADMIN_QUERIES },
];

/** A change this recent may have happened after the console's first fetch. */
const RECENT_CHANGE_MS = 10_000;

/** Listens to one document per entry of `CHANGE_SIGNALS`. Returns a function that unsubscribes. */
export function startAdminSync(): () => void {
  const unsubscribers = CHANGE_SIGNALS.map(listenForChanges);
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    for (const name of ADMIN_QUERIES) queryClient.removeQueries({ queryKey: [name] });
  };
}

function listenForChanges({
  path,
  timeField,
  createFilters,
  invalidates,
}: ChangeSignal): () => void {
  const { firestore } = getServices().firebase;
  const newestDocument = query(
    collection(firestore, path),
    ...(createFilters?.() ?? []),
    orderBy(timeField, 'desc'),
    limit(1),
  );
  const recentSince = Date.now() - RECENT_CHANGE_MS;
  let isInitialSnapshot = true;

  function handleSnapshot({ docs }: QuerySnapshot): void {
    const changedAt = docs[0]?.get(timeField) as Timestamp | null | undefined;
    const isRecent = (changedAt?.toMillis() ?? 0) > recentSince;
    if (!isInitialSnapshot || isRecent) invalidateOperations(...invalidates);
    isInitialSnapshot = false;
  }
  return keepListening((onError) => onSnapshot(newestDocument, handleSnapshot, onError));
}
