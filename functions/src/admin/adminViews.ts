import type { AdminMemberView } from '../../../domain/contract/admin';
import type { MemberSummary } from '../../../domain/contract/views';
import type { UserDocument } from '../../../domain/model/user';
import type { ServerContext } from '../core/context';
import { readDocumentsById } from '../core/firestore';
import { getUsers } from '../members/collections';
import { toMemberSummary } from '../members/memberViews';

/** Admins see members of every status except deleted, regardless of blocks. */
async function readExistingUsers(
  { db }: ServerContext,
  userIds: (string | null)[],
): Promise<UserDocument[]> {
  const ids = userIds.filter((id) => id !== null);
  const users = await readDocumentsById(getUsers(db), ids);
  return [...users.values()].filter((user) => user.status !== 'deleted');
}

/** An account without a profile is named by its address. */
function toAdminSummary(user: UserDocument): MemberSummary {
  const { id, email, profile } = user;
  if (!profile) return { id, displayName: email, photoKey: null, isVerified: false };
  return toMemberSummary({ ...user, profile });
}

export async function readAdminSummaries(
  server: ServerContext,
  userIds: (string | null)[],
): Promise<Map<string | null, MemberSummary>> {
  const users = await readExistingUsers(server, userIds);
  return new Map(users.map((user) => [user.id, toAdminSummary(user)]));
}

export async function toAdminMemberViews(
  server: ServerContext,
  users: UserDocument[],
): Promise<AdminMemberView[]> {
  const referrerIds = users.map((user) => user.referredBy);
  const referrers = await readAdminSummaries(server, referrerIds);
  return users.map((user) => ({
    id: user.id,
    email: user.email,
    role: user.role,
    status: user.status,
    profile: user.profile,
    verification: user.verification,
    rejectReason: user.rejectReason,
    revision: user.revision,
    referrer: referrers.get(user.referredBy) ?? null,
    createdAt: user.createdAt.toMillis(),
    submittedAt: user.submittedAt?.toMillis() ?? null,
  }));
}

export async function readAdminMemberViews(
  server: ServerContext,
  userIds: string[],
): Promise<Map<string, AdminMemberView>> {
  const views = await toAdminMemberViews(server, await readExistingUsers(server, userIds));
  return new Map(views.map((view) => [view.id, view]));
}

/** Adds each document's owner as `member`, and omits the documents of deleted accounts. */
export async function joinMembers<Document extends { userId: string }, View>(
  server: ServerContext,
  documents: Document[],
  toView: (document: Document) => View,
): Promise<(View & { member: AdminMemberView })[]> {
  const ownerIds = documents.map((document) => document.userId);
  const members = await readAdminMemberViews(server, ownerIds);
  return documents.flatMap((document) => {
    const member = members.get(document.userId);
    return member ? [{ ...toView(document), member }] : [];
  });
}
