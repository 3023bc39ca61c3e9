import { randomUUID } from 'node:crypto';

import { DEFAULT_DISCOVER_FILTERS } from '../../../domain/contract/discover';
import { getTrips } from '../../../functions/src/trips/collections';
import { CITY_IDS, createMember } from './testServer';

const LISBON_STAY = { cityId: CITY_IDS.lisbon, startDate: '2027-06-10', endDate: '2027-06-20' };

/** Returns `saveTrip` input for Lisbon, 10 to 20 June 2027. */
export function buildTripInput(overrides = {}) {
  return {
    ...LISBON_STAY,
    tripId: randomUUID(),
    type: 'solo',
    seekingCompanions: false,
    audience: 'everyone',
    notes: '',
    ...overrides,
  };
}

export function saveTrip(member, overrides = {}) {
  return member.call('saveTrip', buildTripInput(overrides));
}

/** Writes trips in one batch, bypassing the trip rules and the match index. */
export async function insertTrips(server, member, tripCount, overrides = {}) {
  const batch = server.db.batch();
  const inputs = Array.from({ length: tripCount }, () => buildTripInput(overrides));
  for (const { tripId, ...fields } of inputs) {
    const trip = { ...fields, id: tripId, userId: member.id, createdAt: server.now };
    batch.create(getTrips(server.db).doc(tripId), trip);
  }
  await batch.commit();
  return inputs.map((input) => input.tripId);
}

/** Creates a member with one trip for each element of `trips`. */
export async function createTraveler(server, { trips = [{}], ...memberOptions } = {}) {
  const member = await createMember(server, memberOptions);
  const tripIds = [];
  for (const overrides of trips) tripIds.push((await saveTrip(member, overrides)).id);
  return { ...member, tripIds };
}

/** By default searches the city and dates of `buildTripInput`, with no filters. */
export function searchMatches(viewer, { filters = {}, cursor = null, ...scope } = {}) {
  return viewer.call('searchMatches', {
    scope: { kind: 'city', ...LISBON_STAY, ...scope },
    filters: { ...DEFAULT_DISCOVER_FILTERS, ...filters },
    cursor,
  });
}

export async function searchMemberIds(viewer, options = {}) {
  const { items } = await searchMatches(viewer, options);
  return items.map((match) => match.member.id);
}
