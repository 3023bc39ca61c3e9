import type { Output, ParsedInput } from '../../../domain/contract';
import type { ConnectionList, ConnectionView } from '../../../domain/contract/connections';
import type { ConnectionDocument } from '../../../domain/model/connection';
import { getPartnerId } from '../../../domain/pairs';
import type { MemberContext } from '../core/context';
import { readPage } from '../core/paging';
import { getCallerToday } from '../core/time';
import { toMemberCard } from '../members/memberViews';
import { readVisibleMembers } from '../members/visibility';
import { readOwnTrips, readVisibleTrips } from '../trips/readVisibleTrips';
import { summarizeOverlap, toTripView } from '../trips/tripViews';
import { getConnections, queryConnectionsOfMember } from './collections';

export function listConnections(
  context: MemberContext,
  { list, cursor }: ParsedInput<'listConnections'>,
): Promise<Output<'listConnections'>> {
  return readPage({
    query: queryList(context, list).where('isAvailable', '==', true),
    orderBy: 'updatedAt',
    direction: 'desc',
    cursor,
    toItems: (connections) => toConnectionViews(context, connections),
  });
}

function queryList({ db, caller }: MemberContext, list: ConnectionList) {
  if (list === 'connected') {
    return queryConnectionsOfMember(db, caller.id).where('state', '==', 'connected');
  }
  return getConnections(db)
    .where(list === 'incoming' ? 'addresseeId' : 'requesterId', '==', caller.id)
    .where('state', '==', 'requested');
}

async function toConnectionViews(
  context: MemberContext,
  connections: ConnectionDocument[],
): Promise<ConnectionView[]> {
  if (connections.length === 0) return [];
  const callerId = context.caller.id;
  const today = getCallerToday(context);
  const partnerIds = connections.map(({ memberIds }) => getPartnerId(memberIds, callerId));
  const [members, ownTrips] = await Promise.all([
    readVisibleMembers(context, partnerIds),
    readOwnTrips(context),
  ]);
  const tripsByMember = await readVisibleTrips(context, [...members.values()]);

  return connections.flatMap(({ memberIds, state, note, updatedAt }) => {
    const member = members.get(getPartnerId(memberIds, callerId));
    if (!member) return [];
    const trips = tripsByMember.get(member.id) ?? [];
    return {
      member: toMemberCard(member, today),
      note: state === 'requested' ? note : '',
      nextTrip: trips[0] ? toTripView(trips[0]) : null,
      overlap: summarizeOverlap(ownTrips, trips, today),
      updatedAt: updatedAt.toMillis(),
    };
  });
}
