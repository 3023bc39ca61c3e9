import type { Output, ParsedInput } from '../../../domain/contract';
import type { BlockedMemberView } from '../../../domain/contract/connections';
import type { BlockDocument } from '../../../domain/model/connection';
import type { MemberContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { readPage } from '../core/paging';
import { getBlockLists } from '../members/collections';
import { toMemberSummary } from '../members/memberViews';
import { readVisibleMembers } from '../members/visibility';
import { getBlocks } from './collections';

export function listBlockedMembers(
  context: MemberContext,
  { cursor }: ParsedInput<'listBlockedMembers'>,
): Promise<Output<'listBlockedMembers'>> {
  return readPage({
    query: getBlocks(context.db).where('blockerId', '==', context.caller.id),
    orderBy: 'createdAt',
    direction: 'desc',
    cursor,
    toItems: (blocks) => toBlockedMemberViews(context, blocks),
  });
}

async function toBlockedMemberViews(
  context: MemberContext,
  blocks: BlockDocument[],
): Promise<BlockedMemberView[]> {
  const blockList = await readDocument(getBlockLists(context.db).doc(context.caller.id));
  // Only the caller's own blocks are ignored. Someone who blocks the caller stays hidden.
  const members = await readVisibleMembers(
    { ...context, blockedIds: new Set(blockList?.blockedByIds) },
    blocks.map((block) => block.blockedId),
  );
  return blocks.map(({ blockedId, createdAt }) => {
    const member = members.get(blockedId);
    return {
      memberId: blockedId,
      member: member ? toMemberSummary(member) : null,
      blockedAt: createdAt.toMillis(),
    };
  });
}
