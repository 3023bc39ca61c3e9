import { randomUUID } from 'node:crypto';

import type { Input } from '../../domain/contract';
import { addDays } from '../../domain/days';
import { buildMediaKey, type MediaKind } from '../../domain/media';
import type { ServerContext } from '../../functions/src/core/context';
import { getDayInTimeZone } from '../../functions/src/core/time';
import type { Actor } from '../seed/actors';
import { CITY_IDS } from '../seed/cityIds';

export interface SampleContext {
  server: ServerContext;
  /** Makes the call. An admin for an admin operation. */
  caller: Actor;
  /** An approved member who has no relation to `caller` yet. */
  other: Actor;
}

export function buildSampleKey(kind: MediaKind, owner: Actor): string {
  return buildMediaKey(kind, owner.id, randomUUID());
}

export function buildSampleTrip({ now }: ServerContext): Input<'saveTrip'> {
  const today = getDayInTimeZone(now, 'UTC');
  return {
    tripId: randomUUID(),
    cityId: CITY_IDS.lisbon,
    startDate: addDays(today, 10),
    endDate: addDays(today, 17),
    type: 'solo',
    seekingCompanions: true,
    audience: 'everyone',
    notes: 'A day in Sintra.',
  };
}

export function buildSamplePost(author: Actor): Input<'createPost'> {
  return {
    postId: randomUUID(),
    category: 'tip',
    text: 'Walk up before nine.',
    imageKeys: [buildSampleKey('post', author)],
    cityId: CITY_IDS.lisbon,
  };
}

export function buildSampleIdCheck(member: Actor): Input<'submitIdCheck'> {
  return {
    idCheckId: randomUUID(),
    docKey: buildSampleKey('id', member),
    selfieKey: buildSampleKey('id', member),
  };
}

export function buildSampleFeedback(): Input<'createFeedback'> {
  return { feedbackId: randomUUID(), kind: 'idea', text: 'Add ferry routes.' };
}

export function buildSampleReport(reportedId: string): Input<'createReport'> {
  return {
    reportId: randomUUID(),
    target: { type: 'user', memberId: reportedId },
    reason: 'spam',
    note: 'Sells tours.',
  };
}

export async function addTrip(server: ServerContext, author: Actor): Promise<Input<'saveTrip'>> {
  const trip = buildSampleTrip(server);
  await author.call('saveTrip', trip);
  return trip;
}

/** Each author has one sample post, so repeated calls return the same id. */
export async function addPost(author: Actor): Promise<{ postId: string }> {
  const postId = `post-${author.id}`;
  await author.call('createPost', { ...buildSamplePost(author), postId });
  return { postId };
}

export async function addComment(
  author: Actor,
  postAuthor: Actor,
): Promise<{ postId: string; commentId: string }> {
  const target = { ...(await addPost(postAuthor)), commentId: randomUUID() };
  await author.call('createComment', { ...target, text: 'Thank you!' });
  return target;
}

export async function addLike(liker: Actor, postAuthor: Actor): Promise<{ postId: string }> {
  const target = await addPost(postAuthor);
  await liker.call('setLiked', { ...target, liked: true });
  return target;
}

export async function addConnection(requester: Actor, addressee: Actor): Promise<void> {
  await requester.call('updateConnection', { memberId: addressee.id, action: 'request' });
  await addressee.call('updateConnection', { memberId: requester.id, action: 'accept' });
}
