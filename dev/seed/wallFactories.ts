import { randomUUID } from 'node:crypto';

import type { Input } from '../../domain/contract';
import type { UserDocument } from '../../domain/model/user';
import type { ServerContext } from '../../functions/src/core/context';
import { getUsers } from '../../functions/src/members/collections';
import { createActor, type Actor } from './actors';

export function buildPostInput(overrides: Partial<Input<'createPost'>> = {}): Input<'createPost'> {
  return {
    postId: randomUUID(),
    category: 'tip',
    text: 'Take the ferry at sunset.',
    imageKeys: [],
    cityId: null,
    ...overrides,
  };
}

export function buildCommentInput(
  postId: string,
  overrides: Partial<Input<'createComment'>> = {},
): Input<'createComment'> {
  return { postId, commentId: randomUUID(), text: 'Good to know!', replyToId: null, ...overrides };
}

/** Stores copies of `user` in one commit. They have no sign-in and no match index entry. */
export async function cloneMembers(
  server: ServerContext,
  user: UserDocument,
  memberCount: number,
): Promise<Actor[]> {
  const ids = Array.from({ length: memberCount }, () => randomUUID());
  const batch = server.db.batch();
  for (const id of ids) batch.create(getUsers(server.db).doc(id), { ...user, id });
  await batch.commit();
  return ids.map((id) => createActor(server, id));
}
