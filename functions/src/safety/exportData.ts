import { Timestamp } from 'firebase-admin/firestore';

import type { Output } from '../../../domain/contract';
import { getPartnerId } from '../../../domain/pairs';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../../domain/push';
import { exportChatData } from '../chat/exportChatData';
import { getBlocks, queryConnectionsOfMember } from '../connections/collections';
import type { AccountContext } from '../core/context';
import { readDocument, readQuery } from '../core/firestore';
import { readVisibleMembers } from '../members/visibility';
import { getNotificationSettings } from '../push/collections';
import { readDevicesOfMember } from '../push/devices';
import { getTrips } from '../trips/collections';
import { toTripView } from '../trips/tripViews';
import { exportWallData } from '../wall/exportWallData';
import { getFeedback, getIdChecks, getReports } from './collections';

/** Returns what the caller stored. It omits others' words, and blocks and reports against them. */
export async function exportData(context: AccountContext): Promise<Output<'exportData'>> {
  const { db, caller, now } = context;
  const [account, trips, connections, chats, wall, safety] = await Promise.all([
    exportAccount(context),
    readQuery(getTrips(db).where('userId', '==', caller.id)),
    exportConnections(context),
    exportChatData(context, caller.id),
    exportWallData(context, caller.id),
    exportSafetyData(context),
  ]);
  return formatTimestamps({
    exportedAt: now,
    ...account,
    trips: trips.map(toTripView),
    ...connections,
    ...chats,
    ...wall,
    ...safety,
  });
}

async function exportAccount(context: AccountContext) {
  const { revision, searchTerms, deletedAt, referredBy, profile, ...account } = context.caller;
  const [settings, devices] = await Promise.all([
    readDocument(getNotificationSettings(context.db, account.id)),
    readDevicesOfMember(context, account.id),
  ]);
  return {
    account,
    profile,
    notificationSettings: { ...DEFAULT_NOTIFICATION_SETTINGS, ...settings },
    devices: devices.map(({ platform, updatedAt }) => ({ platform, updatedAt })),
  };
}

/** Hidden members are left out whatever the cause, so the export cannot reveal a block. */
async function exportConnections(context: AccountContext) {
  const { db, caller } = context;
  const documents = await readQuery(queryConnectionsOfMember(db, caller.id));
  const partnerIds = documents.map(({ memberIds }) => getPartnerId(memberIds, caller.id));
  const partners = await readVisibleMembers(context, partnerIds);
  const ownRequests = documents.filter(({ requesterId }) => requesterId === caller.id);

  return {
    connections: documents.flatMap(({ memberIds, requesterId, state, updatedAt }) => {
      const name = partners.get(getPartnerId(memberIds, caller.id))?.profile.displayName;
      return name ? [{ name, state, requestedByMe: requesterId === caller.id, updatedAt }] : [];
    }),
    requestNotes: ownRequests.map(({ note }) => note).filter(Boolean),
  };
}

async function exportSafetyData({ db, caller }: AccountContext) {
  const [blocks, reports, idChecks, feedback] = await Promise.all([
    readQuery(getBlocks(db).where('blockerId', '==', caller.id).select('blockedId', 'createdAt')),
    readQuery(
      getReports(db).where('reporterId', '==', caller.id).select('reason', 'note', 'createdAt'),
    ),
    readQuery(
      getIdChecks(db).where('userId', '==', caller.id).select('status', 'createdAt', 'decidedAt'),
    ),
    readQuery(
      getFeedback(db)
        .where('userId', '==', caller.id)
        .select('kind', 'text', 'status', 'answer', 'createdAt'),
    ),
  ]);
  return { blocks, reports, idChecks, feedback };
}

function formatTimestamps(data: Record<string, unknown>): Record<string, unknown> {
  const json = JSON.stringify(data, (_, value: unknown) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
  return JSON.parse(json) as Record<string, unknown>;
}
