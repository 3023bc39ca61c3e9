const COLLECTION_IDS = [
  'posts',
  'removedPosts',
  'savedPosts',
  'likes',
  'likeHistory',
  'comments',
  'removedComments',
  'activity',
  'activitySignals',
  'pointEntries',
];

/** Returns the data of every wall and points document by path. */
export async function dumpWallData({ db }) {
  const snapshots = await Promise.all(COLLECTION_IDS.map((id) => db.collectionGroup(id).get()));
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}
