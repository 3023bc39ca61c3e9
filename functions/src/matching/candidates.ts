import type { Firestore } from 'firebase-admin/firestore';

import { toDayNumber } from '../../../domain/days';
import type { Candidate, Stay } from '../../../domain/matching/types';
import { readDocumentsById, readQuery } from '../core/firestore';
import { getFirstIndexedDay } from './buildEntries';
import {
  getIndexPages,
  getIndexPlacements,
  type IndexContext,
  type IndexPageDocument,
} from './collections';
import { decodeEntry, isEntryActive } from './entryFormat';

/** Returns every index page of the cities of `stays`. */
export async function readIndexPages(db: Firestore, stays: Stay[]): Promise<IndexPageDocument[]> {
  const cityIds = [...new Set(stays.map((stay) => stay.cityId))];
  const cityPages = await Promise.all(
    cityIds.map((cityId) => readQuery(getIndexPages(db).where('cityId', '==', cityId))),
  );
  return cityPages.flat();
}

/** Returns a superset of the travelers and locals who match `stays`. No audience is applied yet. */
export function decodeCandidates(pages: IndexPageDocument[], stays: Stay[]): Candidate[] {
  return [...mergeEntries(pages.flatMap((page) => decodePage(page, stays))).values()];
}

/** Returns members with their trips in every city, at one read each. No audience is applied yet. */
export async function readCandidatesById(
  { db, now }: IndexContext,
  memberIds: string[],
): Promise<Map<string, Candidate>> {
  const documents = await readDocumentsById(getIndexPlacements(db), memberIds);
  const entries = [...documents.values()].flatMap(({ placements }) =>
    placements
      .filter(({ entry }) => isEntryActive(entry, getFirstIndexedDay(now)))
      .map(({ entry, cityId }) => decodeEntry(entry, cityId)),
  );
  return mergeEntries(entries);
}

function decodePage({ cityId, entries }: IndexPageDocument, stays: Stay[]): Candidate[] {
  const cityStays = stays.filter((stay) => stay.cityId === cityId);
  if (cityStays.length === 0) return [];

  const firstDay = Math.min(...cityStays.map((stay) => toDayNumber(stay.startDate)));
  const lastDay = Math.max(...cityStays.map((stay) => toDayNumber(stay.endDate)));
  return entries
    .filter((entry) => isEntryActive(entry, firstDay, lastDay))
    .map((entry) => decodeEntry(entry, cityId));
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
