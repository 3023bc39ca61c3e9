import type { Output, ParsedInput } from '../../../domain/contract';
import type { AdminActionView } from '../../../domain/contract/admin';
import type { MemberContext } from '../core/context';
import { readPage } from '../core/paging';
import { readAdminSummaries } from './adminViews';
import { getAdminActions, type AdminActionDocument } from './collections';

export function listAdminActions(
  context: MemberContext,
  { cursor }: ParsedInput<'listAdminActions'>,
): Promise<Output<'listAdminActions'>> {
  return readPage({
    query: getAdminActions(context.db),
    orderBy: 'createdAt',
    direction: 'desc',
    cursor,
    toItems: (rows) => toAdminActionViews(context, rows),
  });
}

async function toAdminActionViews(
  context: MemberContext,
  rows: AdminActionDocument[],
): Promise<AdminActionView[]> {
  const userIds = rows.flatMap((row) => [row.adminId, row.subjectId]);
  const members = await readAdminSummaries(context, userIds);
  return rows.map(({ id, action, targetType, adminId, subjectId, note, createdAt }) => ({
    id,
    action,
    targetType,
    admin: adminId === null ? 'operator' : (members.get(adminId) ?? null),
    subject: members.get(subjectId) ?? null,
    note,
    createdAt: createdAt.toMillis(),
  }));
}
