import { REPORT_HOLD_DAYS } from '../../../domain/limits';
import type { UserDocument } from '../../../domain/model/user';
import { eraseAccountRecords } from '../accounts/eraseAccountRecords';
import { getSuspensions } from '../admin/collections';
import { eraseChatData } from '../chat/eraseChatData';
import { eraseConnectionData } from '../connections/eraseConnectionData';
import type { ServerContext } from '../core/context';
import { getDailyUsage } from '../core/dailyQuota';
import { countDocuments } from '../core/firestore';
import { getMediaRemovals } from '../core/media';
import { processAll } from '../core/processAll';
import { deleteDocuments, iterateDocuments, updateDocuments } from '../core/queryBatches';
import { addDaysToTimestamp } from '../core/time';
import { getUsers } from '../members/collections';
import { getNotificationSettings } from '../push/collections';
import { getReports, queryOpenReports } from '../safety/collections';
import { disconnectAccount } from '../safety/deleteAccount';
import { ignoreMissingAuthRecord } from '../signIn/authRecords';
import { eraseTripData } from '../trips/eraseTripData';
import { eraseWallData } from '../wall/eraseWallData';
import { getMediaErasures } from './removeMedia';

export function eraseDeletedAccounts(server: ServerContext): Promise<void> {
  const deletedUsers = getUsers(server.db).where('status', '==', 'deleted');
  return processAll(iterateDocuments(deletedUsers), async (snapshot) => {
    const user = snapshot.data();
    if (!(await isHeldForReport(server, user))) await eraseAccount(server, user);
  });
}

/** Erasure deletes the reports on a user, which would let them avoid a suspension and rejoin. */
async function isHeldForReport({ db, now }: ServerContext, user: UserDocument): Promise<boolean> {
  const holdCutoff = addDaysToTimestamp(now, -REPORT_HOLD_DAYS);
  if (!user.deletedAt || user.deletedAt.toMillis() <= holdCutoff.toMillis()) return false;
  return (await countDocuments(queryOpenReports(db).where('reportedId', '==', user.id))) > 0;
}

/** Every step is idempotent and the user document goes last, so the next run resumes a failure. */
async function eraseAccount(server: ServerContext, user: UserDocument): Promise<void> {
  const { db, auth } = server;
  await disconnectAccount(server, user.id);
  await eraseTripData(server, user.id);
  await eraseWallData(server, user.id);
  await eraseConnectionData(server, user.id);
  await eraseChatData(server, user.id);
  await eraseModerationData(server, user.id);
  await queueMediaErasure(server, user.id);
  await deleteDocuments(getDailyUsage(db).where('userId', '==', user.id));
  await getNotificationSettings(db, user.id).delete();
  await eraseAccountRecords(server, user);
  await auth.deleteUser(user.id).catch(ignoreMissingAuthRecord);
  await getUsers(db).doc(user.id).delete();
}

/** The user's reports on others stay, without their name and note, as evidence against those. */
async function eraseModerationData({ db }: ServerContext, userId: string): Promise<void> {
  await deleteDocuments(getReports(db).where('reportedId', '==', userId));
  const ownReports = getReports(db).where('reporterId', '==', userId);
  await updateDocuments(ownReports, { reporterId: null, note: '' });
  await getSuspensions(db).doc(userId).delete();
}

/** Replaces the removals of single keys with one of everything that the user uploaded. */
async function queueMediaErasure({ db, now }: ServerContext, userId: string): Promise<void> {
  await getMediaErasures(db).doc(userId).set({ createdAt: now });
  await deleteDocuments(getMediaRemovals(db).where('ownerId', '==', userId));
}
