import type { Transaction } from 'firebase-admin/firestore';

import { OperationError } from '../../../domain/errors';
import type { Member, UserDocument } from '../../../domain/model/user';
import type { AccountContext, ServerContext } from '../core/context';
import { readDocumentsById } from '../core/firestore';
import { getBlockLists, getUsers, type BlockListDocument } from './collections';

type Viewer = Pick<AccountContext, 'caller' | 'blockedIds'>;

export function isApprovedMember(user: UserDocument | undefined): user is Member {
  return user?.status === 'approved' && user.profile !== null;
}

/** The single rule for who may see whom. Every list, link, push and activity row applies it. */
export function canSeeMember(viewer: Viewer, other: UserDocument | undefined): other is Member {
  return (
    isApprovedMember(viewer.caller) && isApprovedMember(other) && !viewer.blockedIds.has(other.id)
  );
}

/** Reads a user and their block list in one request. */
export async function readViewer(
  { db }: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<Viewer | undefined> {
  const references = [getUsers(db), getBlockLists(db)].map(({ path }) =>
    db.collection(path).doc(userId),
  );
  const [userSnapshot, blockListSnapshot] = await (transaction ?? db).getAll(...references);
  const caller = userSnapshot?.data() as UserDocument | undefined;
  const { blockedIds = [], blockedByIds = [] }: BlockListDocument = blockListSnapshot?.data() ?? {};
  return caller && { caller, blockedIds: new Set([...blockedIds, ...blockedByIds]) };
}

/** Returns, by id, those of `memberIds` whom the caller may see. */
export async function readVisibleMembers(
  context: AccountContext,
  memberIds: string[],
): Promise<Map<string, Member>> {
  const { db, caller, blockedIds } = context;
  const otherIds = memberIds.filter((id) => id !== caller.id && !blockedIds.has(id));
  const users = await readDocumentsById(getUsers(db), otherIds);
  if (memberIds.includes(caller.id)) users.set(caller.id, caller);

  const members = [...users.values()].filter((user) => canSeeMember(context, user));
  return new Map(members.map((member) => [member.id, member]));
}

/** Throws `notAvailable`, which is the same for blocked, suspended, deleted and missing members. */
export async function requireVisibleMember(
  context: AccountContext,
  memberId: string,
): Promise<Member> {
  const member = (await readVisibleMembers(context, [memberId])).get(memberId);
  if (!member) throw new OperationError('notAvailable');
  return member;
}
