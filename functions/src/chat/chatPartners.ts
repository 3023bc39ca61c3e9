import type { Output, ParsedInput } from '../../../domain/contract';
import type { Member } from '../../../domain/model/user';
import { OperationError } from '../../../domain/errors';
import { buildPairId, getPartnerId } from '../../../domain/pairs';
import type { MemberContext } from '../core/context';
import { readDocumentsById } from '../core/firestore';
import { getCallerToday } from '../core/time';
import { getUsers } from '../members/collections';
import { toMemberSummary } from '../members/memberViews';
import { canSeeMember } from '../members/visibility';
import { readVisibleTrips } from '../trips/readVisibleTrips';
import { summarizeOverlap } from '../trips/tripViews';
import { getConversations } from './collections';

export async function listChatPartners(
  context: MemberContext,
  { memberIds }: ParsedInput<'listChatPartners'>,
): Promise<Output<'listChatPartners'>> {
  const partners = await readPartners(context, memberIds);
  return [...partners].map(([memberId, member]) => ({
    memberId,
    member: member && toMemberSummary(member),
  }));
}

export async function getChatPartner(
  context: MemberContext,
  { memberId }: ParsedInput<'getChatPartner'>,
): Promise<Output<'getChatPartner'>> {
  const partner = (await readPartners(context, [memberId])).get(memberId);
  if (partner === undefined) throw new OperationError('notAvailable');
  if (partner === null) return { memberId, member: null, overlap: null };

  const trips = await readVisibleTrips(context, [context.caller, partner]);
  const overlap = summarizeOverlap(
    trips.get(context.caller.id) ?? [],
    trips.get(memberId) ?? [],
    getCallerToday(context),
  );
  return { memberId, member: toMemberSummary(partner), overlap };
}

/** Returns, by id, those of `memberIds` in an available conversation. Null is a deleted account. */
async function readPartners(
  context: MemberContext,
  memberIds: string[],
): Promise<Map<string, Member | null>> {
  const { db, caller } = context;
  const pairIds = memberIds.map((memberId) => buildPairId(caller.id, memberId));
  const conversations = await readDocumentsById(getConversations(db), pairIds);
  const partnerIds = [...conversations.values()]
    .filter(({ state }) => state !== 'unavailable')
    .map((conversation) => getPartnerId(conversation.memberIds, caller.id));
  const users = await readDocumentsById(getUsers(db), partnerIds);

  const partners = new Map<string, Member | null>();
  for (const partnerId of partnerIds) {
    const user = users.get(partnerId);
    if (!user || user.status === 'deleted') partners.set(partnerId, null);
    else if (canSeeMember(context, user)) partners.set(partnerId, user);
  }
  return partners;
}
