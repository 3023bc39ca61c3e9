import { error as logError } from 'firebase-functions/logger';

import {
  DEFAULT_NOTIFICATION_SETTINGS,
  SETTING_BY_PUSH_KIND,
  type PushKind,
} from '../../../domain/push';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import type { PushSender } from '../core/services';
import { translate } from '../locales/translate';
import { getUsers } from '../members/collections';
import { canSeeMember, readViewer } from '../members/visibility';
import { getNotificationSettings } from './collections';
import { readDevicesOfMember } from './devices';

interface PushRequest {
  kind: PushKind;
  senderId: string;
  recipientId: string;
  path: string;
}

/** Call it after the commit. A failure is logged and not thrown, so it fails no operation. */
export async function sendPush(server: ServerContext, request: PushRequest): Promise<void> {
  if (!server.push) return;
  try {
    await deliverPush(server, server.push, request);
  } catch (error) {
    logError(`Push of kind "${request.kind}" to user ${request.recipientId} failed`, error);
  }
}

async function deliverPush(
  server: ServerContext,
  push: PushSender,
  { kind, senderId, recipientId, path }: PushRequest,
): Promise<void> {
  const { db } = server;
  const tokens = await readDevicesOfMember(server, recipientId);
  if (tokens.length === 0) return;

  const [recipient, sender, storedSettings] = await Promise.all([
    readViewer(server, recipientId),
    readDocument(getUsers(db).doc(senderId)),
    readDocument(getNotificationSettings(db, recipientId)),
  ]);
  const settings = { ...DEFAULT_NOTIFICATION_SETTINGS, ...storedSettings };
  if (!settings[SETTING_BY_PUSH_KIND[kind]]) return;
  if (!recipient || !canSeeMember(recipient, sender)) return;

  const devices = tokens.map(({ token, platform }) => ({ token, platform }));
  const title = sender.profile.displayName;
  await push.send(devices, { kind, title, body: translate(`push.${kind}`), path });
}
