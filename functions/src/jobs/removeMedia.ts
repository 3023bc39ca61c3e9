import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import { listMediaPrefixes } from '../../../domain/media';
import type { ServerContext } from '../core/context';
import { countDocuments, getCollection, readDocument } from '../core/firestore';
import { getMediaRemovals } from '../core/media';
import { getUsers } from '../members/collections';
import { queryOpenReports } from '../safety/collections';
import { getPosts } from '../wall/collections';
import { processAll } from '../core/processAll';
import { iterateDocuments } from '../core/queryBatches';

/**
 * `mediaErasures/{uid}`: an erased account whose uploads may remain. The queue lets an erasure
 * finish while the media store is down or not configured, without losing track of the files.
 */
export const getMediaErasures = (db: Firestore) =>
  getCollection<{ createdAt: Timestamp }>(db, 'mediaErasures');

export async function removeErasedAccountMedia({ db, media }: ServerContext): Promise<void> {
  if (!media) return;
  await processAll(iterateDocuments(getMediaErasures(db)), async ({ id, ref }) => {
    await Promise.all(listMediaPrefixes(id).map((prefix) => media.removeByPrefix(prefix)));
    await ref.delete();
  });
}

export async function removeQueuedMedia({ db, media }: ServerContext): Promise<void> {
  if (!media) return;
  await processAll(iterateDocuments(getMediaRemovals(db)), async (snapshot) => {
    const { key, ownerId } = snapshot.data();
    // The removal stays queued until the report is closed.
    if (await isInOpenReport(db, key)) return;
    if (!(await isInUse(db, ownerId, key))) await media.remove(key);
    await snapshot.ref.delete();
  });
}

async function isInOpenReport(db: Firestore, key: string): Promise<boolean> {
  const reports = queryOpenReports(db).where('evidence.imageKeys', 'array-contains', key);
  return (await countDocuments(reports)) > 0;
}

async function isInUse(db: Firestore, ownerId: string, key: string): Promise<boolean> {
  const owner = await readDocument(getUsers(db).doc(ownerId));
  if (owner?.profile?.photoKeys.includes(key)) return true;
  return (await countDocuments(getPosts(db).where('imageKeys', 'array-contains', key))) > 0;
}
