import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { addDays, type Day } from '../../domain/days';
import { buildMediaKey, type MediaKind } from '../../domain/media';
import { findOrCreateAccount } from '../../functions/src/accounts/findOrCreateAccount';
import type { ServerContext } from '../../functions/src/core/context';
import { getDayInTimeZone } from '../../functions/src/core/time';
import { createActor, type Actor } from './actors';
import { LOCALS } from './people/locals';
import { TRAVELERS } from './people/travelers';
import { renderLandscape, type SceneName } from './pictures/landscapes';

export const PEOPLE = { ...LOCALS, ...TRAVELERS };
export type Handle = keyof typeof PEOPLE;
export const HANDLES = Object.keys(PEOPLE) as Handle[];

export type PutMedia = (key: string, jpeg: Buffer) => Promise<void>;

/** What each seed step works with. `maya` is the member of the README's tour; `robin` is the admin. */
export interface Community {
  server: ServerContext;
  members: Record<Handle, Actor>;
  /** Sets the clock for the following operations to `hours` before the seed started. */
  setHoursAgo(hours: number): void;
  getDayFromToday(dayCount: number): Day;
  /** Returns the media key. */
  storeJpeg(kind: MediaKind, owner: Actor, jpeg: Buffer): Promise<string>;
  storeLandscape(kind: MediaKind, owner: Actor, scene: SceneName): Promise<string>;
}

export function getSeedEmail(handle: Handle): string {
  return `${handle}@wayfellow.test`;
}

/** Creates an empty account for each person, on a server that sends no mail or push. */
export async function createCommunity(
  stackServer: ServerContext,
  putMedia: PutMedia,
): Promise<Community> {
  const startTime = stackServer.now;
  const server = { ...stackServer, mail: { send: () => Promise.resolve() }, push: undefined };

  function setHoursAgo(hours: number): void {
    server.now = Timestamp.fromMillis(startTime.toMillis() - Math.round(hours * 3_600_000));
  }

  async function storeJpeg(kind: MediaKind, owner: Actor, jpeg: Buffer): Promise<string> {
    const key = buildMediaKey(kind, owner.id, randomUUID());
    await putMedia(key, jpeg);
    return key;
  }

  setHoursAgo(120 * 24);
  const memberEntries = await Promise.all(
    HANDLES.map(async (handle) => {
      const { id } = await findOrCreateAccount(server, getSeedEmail(handle));
      await server.auth.createUser({ uid: id });
      const role = PEOPLE[handle].state === 'admin' ? 'admin' : 'member';
      return [handle, createActor(server, id, role)] as const;
    }),
  );

  return {
    server,
    members: Object.fromEntries(memberEntries) as Record<Handle, Actor>,
    setHoursAgo,
    getDayFromToday: (dayCount) => addDays(getDayInTimeZone(startTime, 'UTC'), dayCount),
    storeJpeg,
    storeLandscape: async (kind, owner, scene) =>
      storeJpeg(kind, owner, await renderLandscape(scene)),
  };
}
