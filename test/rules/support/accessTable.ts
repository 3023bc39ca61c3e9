import { serverTimestamp, where } from 'firebase/firestore';

import { buildPairId, sortPair } from '../../../domain/pairs';

/**
 * Returns one document of every collection, belonging to `ownerId`. `allowed` names the clients
 * that may perform each operation. `listFilters` form the narrowest query that finds the document.
 */
export function buildAccessTable(ownerId) {
  const pairId = buildPairId(ownerId, 'partner');
  const allowReads = (...clients) => ({ get: clients, list: clients });
  const ownedDocument = {
    data: { userId: ownerId },
    listFilters: [where('userId', '==', ownerId)],
  };
  const pairDocument = {
    data: { memberIds: sortPair(ownerId, 'partner'), isAvailable: true, state: 'open' },
    listFilters: [where('memberIds', 'array-contains', ownerId), where('isAvailable', '==', true)],
  };
  const openConversation = {
    [`conversations/${pairId}`]: pairDocument.data,
    'users/partner': { status: 'approved' },
  };
  const serverOnlyPaths = [
    'accountEmails/hash',
    'activity/entry',
    `blockLists/${ownerId}`,
    `conversations/${pairId}/processedMessages/message`,
    'dailyUsage/day',
    'deletedTrips/trip',
    'deviceTokens/token',
    'ipMailUsage/hash',
    'mailboxes/hash',
    'matchIndexPages/page',
    `matchIndexPlacements/${ownerId}`,
    'mediaErasures/erasure',
    'mediaRemovals/removal',
    'posts/post/comments/comment',
    `posts/post/likes/${ownerId}`,
    'referralCodes/WAY-ABC234',
    'removedComments/comment',
    'removedPosts/post',
    'signInRecords/hash',
    `suspensions/${ownerId}`,
    `users/${ownerId}/likeHistory/post`,
    `unknownCollection/${ownerId}`,
  ];

  return [
    { path: 'trips/trip', ...ownedDocument, allowed: allowReads('owner') },
    { path: 'pointEntries/entry', ...ownedDocument, allowed: allowReads('owner') },
    { path: `activitySignals/${ownerId}`, ...ownedDocument, allowed: { get: ['owner'] } },
    { path: 'feedback/entry', ...ownedDocument, allowed: allowReads('owner', 'admin') },
    {
      path: 'reports/report',
      data: { reportedId: ownerId },
      listFilters: [where('reportedId', '==', ownerId)],
      allowed: allowReads('admin'),
    },
    { path: 'idChecks/check', ...ownedDocument, allowed: allowReads('admin') },
    { path: 'adminActions/action', ...ownedDocument, allowed: allowReads('admin') },
    { path: `connections/${pairId}`, ...pairDocument, allowed: allowReads('owner') },
    { path: `conversations/${pairId}`, ...pairDocument, allowed: allowReads('owner') },
    {
      path: `conversations/${pairId}/messages/message`,
      data: {
        senderId: ownerId,
        body: 'Hi',
        imageKey: null,
        postId: null,
        sentAt: serverTimestamp(),
      },
      prerequisites: openConversation,
      listFilters: [],
      allowed: { ...allowReads('owner'), create: ['owner'] },
    },
    {
      path: `conversations/${pairId}/receipts/${ownerId}`,
      data: { seenAt: serverTimestamp() },
      prerequisites: openConversation,
      listFilters: [],
      allowed: { ...allowReads('owner'), create: ['owner'], update: ['owner'] },
    },
    {
      path: `users/${ownerId}`,
      data: { id: ownerId },
      listFilters: [],
      allowed: { get: ['owner', 'admin'], list: ['admin'] },
    },
    {
      path: `users/${ownerId}/settings/notifications`,
      data: { messages: false },
      listFilters: [],
      allowed: { get: ['owner'], create: ['owner'], update: ['owner'] },
    },
    {
      path: `users/${ownerId}/savedPosts/post`,
      data: { savedAt: serverTimestamp() },
      listFilters: [],
      allowed: { ...allowReads('owner'), create: ['owner'], update: ['owner'], delete: ['owner'] },
    },
    {
      path: `blocks/${ownerId}_blocked`,
      data: { blockerId: ownerId, blockedId: 'blocked' },
      listFilters: [where('blockerId', '==', ownerId)],
      allowed: allowReads('owner'),
    },
    {
      path: 'posts/post',
      data: { authorId: ownerId },
      listFilters: [where('authorId', '==', ownerId)],
      allowed: { get: ['owner', 'otherMember', 'admin', 'demotedAdmin'] },
    },
    ...serverOnlyPaths.map((path) => ({ path, ...ownedDocument, allowed: {} })),
  ].map((row) => ({ ...row, collectionName: row.path.split('/').at(-2) }));
}
