import { FieldPath } from 'firebase-admin/firestore';

import type { Output, ParsedInput } from '../../../domain/contract';
import type { Day } from '../../../domain/days';
import { OperationError } from '../../../domain/errors';
import { PAGE_SIZE } from '../../../domain/limits';
import type { MemberContext } from '../core/context';
import { countDocuments, readQuery } from '../core/firestore';
import { getCallerToday } from '../core/time';
import { getTrips } from './collections';
import { readOwnTrips } from './readVisibleTrips';
import { toTripView } from './tripViews';

const CURSOR_PATTERN = /^(\d{4}-\d{2}-\d{2})\.([A-Za-z0-9-]+)$/;

export async function listUpcomingTrips(
  context: MemberContext,
): Promise<Output<'listUpcomingTrips'>> {
  return (await readOwnTrips(context)).map(toTripView);
}

/** Pages by `endDate`, latest first. `readPage` does not apply, as it orders by a timestamp. */
export async function listPastTrips(
  context: MemberContext,
  { cursor }: ParsedInput<'listPastTrips'>,
): Promise<Output<'listPastTrips'>> {
  const query = getTrips(context.db)
    .where('userId', '==', context.caller.id)
    .where('endDate', '<', getCallerToday(context))
    .orderBy('endDate', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const remainingQuery = cursor ? query.startAfter(...decodeCursor(cursor)) : query;
  const [trips, totalCount] = await Promise.all([
    readQuery(remainingQuery.limit(PAGE_SIZE)),
    countDocuments(query),
  ]);

  const lastOfFullPage = trips[PAGE_SIZE - 1];
  return {
    items: trips.map(toTripView),
    nextCursor: lastOfFullPage ? `${lastOfFullPage.endDate}.${lastOfFullPage.id}` : null,
    totalCount,
  };
}

function decodeCursor(cursor: string): [endDate: Day, tripId: string] {
  const [, endDate, tripId] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!endDate || !tripId) throw new OperationError('invalidInput', { field: 'cursor' });
  return [endDate, tripId];
}
