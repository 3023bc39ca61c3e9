import type { Firestore } from 'firebase-admin/firestore';

import { toDayNumber } from '../../../domain/days';
import type { Candidate, Stay } from '../../../domain/matching/types';
import { readDocumentsById, readQuery } from '../core/firestore';
import { getFirstIndexedDay } from './buildEntries';
import { getIndexPages, getIndexPlacements, type IndexContext } from './collections';
import { decodeEntry, isEntryActive } from './entryFormat';

/**
 * Returns a superset of the members who match `stays` as travelers or locals. It costs one read
 * for each index page of their cities. No audience or block is applied yet.
 */
export async function readCandidates(db: Firestore, stays: Stay[]): Promise<Candidate[]> {
  const cityIds = [...new Set(stays.map((stay) => stay.cityId))];
  const cityEntries = await Promise.all(cityIds.map((cityId) => readCity(db, cityId, stays)));
  return [...mergeEntries(cityEntries.flat()).values()];
}

/** Returns members with their trips in every city, at one read each. No audience is applied yet. */
export async function readCandidatesById(
  { db, now }: IndexContext,
  memberIds: string[],
): Promise<Map<string, Candidate>> {
  const documents = await readDocumentsById(getIndexPlacements(db), memberIds);
  const entries = [...documents].flatMap(([memberId, { placements }]) =>
    placements
      .filter(({ entry }) => isEntryActive(entry, getFirstIndexedDay(now)))
      .map(({ entry, cityId }) => decodeEntry(entry, memberId, cityId)),
  );
  return mergeEntries(entries);
}

async function readCity(db: Firestore, cityId: string, stays: Stay[]): Promise<Candidate[]> {
  const cityStays = stays.filter((stay) => stay.cityId === cityId);
  const firstDay = Math.min(...cityStays.map((stay) => toDayNumber(stay.startDate)));
  const lastDay = Math.max(...cityStays.map((stay) => toDayNumber(stay.endDate)));

  const pages = await readQuery(getIndexPages(db).where('cityId', '==', cityId));
  return pages
    .flatMap((page) => Object.entries(page.entries ?? {}))
    .filter(([, entry]) => isEntryActive(entry, firstDay, lastDay))
    .map(([memberId, entry]) => decodeEntry(entry, memberId, cityId));
}

/** Combines the decoded entries that a member has in different cities into one candidate. */
function mergeEntries(entries: Candidate[]): Map<string, Candidate> {
  const candidates = new Map<string, Candidate>();
  for (const entry of entries) {
    const candidate = candidates.get(entry.id);
    if (candidate) {
      candidate.trips.push(...entry.trips);
      candidate.localCityId ??= entry.localCityId;
    } else {
      candidates.set(entry.id, entry);
    }
  }
  return candidates;
}
