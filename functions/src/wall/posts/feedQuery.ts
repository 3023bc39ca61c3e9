import type { Query } from 'firebase-admin/firestore';

import type { FeedFilter } from '../../../../domain/contract/wall';
import { COUNT_LIMITS } from '../../../../domain/limits';
import type { PostDocument } from '../../../../domain/model/wall';
import type { MemberContext } from '../../core/context';
import { readQuery } from '../../core/firestore';
import { getCallerToday } from '../../core/time';
import { queryUpcomingTrips } from '../../trips/collections';
import { getPosts } from '../collections';

export async function buildFeedQuery(
  context: MemberContext,
  { category, city }: FeedFilter,
): Promise<Query<PostDocument>> {
  let query: Query<PostDocument> = getPosts(context.db);
  if (category) query = query.where('category', '==', category);
  if (city) {
    const cityIds = city === 'mine' ? await readOwnCityIds(context) : [city];
    query = query.where('city.id', 'in', cityIds);
  }
  return query;
}

/** Returns at most 21 ids, which is within Firestore's limit of 30 values for `in`. */
async function readOwnCityIds(context: MemberContext): Promise<string[]> {
  const { db, caller } = context;
  const trips = await readQuery(
    queryUpcomingTrips(db, [caller.id], getCallerToday(context)).limit(COUNT_LIMITS.upcomingTrips),
  );
  return [...new Set([caller.profile.homeCity.id, ...trips.map((trip) => trip.cityId)])];
}
