import type { LanguageCode } from '../../../domain/languages';
import type { Candidate, MatchTrip, Traits } from '../../../domain/matching/types';
import { GENDERS, INTERESTS, TRIP_AUDIENCES, TRIP_TYPES } from '../../../domain/vocabulary';
import {
  decodeDay,
  decodeEnum,
  decodeFlag,
  decodeNumber,
  decodeSet,
  encodeDay,
  encodeEnum,
  encodeFlag,
  encodeSet,
} from './fieldCodecs';

/*
 * An entry describes one member in one city:
 *
 *   entry  = version|memberId|isLocal|trip;trip;...|traits
 *   trip   = startDate,endDate,type,seekingCompanions,audience
 *   traits = birthDate,gender,isVerified,interests,travelStyle,language,language,...
 *
 * Numbers are in base 36. A date is its day number, an enum is its index in the vocabulary, and a
 * set is a bit mask of such indexes. To change the layout, increment the version and rebuild the
 * index: entries of any other version are ignored.
 */
const FORMAT_VERSION = '1';

export function encodeEntry({ id, traits, localCityId, trips }: Candidate, cityId: string): string {
  // Sorted so that equal data gives an equal entry, which lets the writer skip it.
  const encodedTrips = trips
    .filter((trip) => trip.cityId === cityId)
    .map(encodeTrip)
    .sort();
  const isLocal = encodeFlag(localCityId === cityId);
  return [FORMAT_VERSION, id, isLocal, encodedTrips.join(';'), encodeTraits(traits)].join('|');
}

/** `entry` must have passed `isEntryActive`, which checks its version. */
export function decodeEntry(entry: string, cityId: string): Candidate {
  const [, id = '', isLocal, trips = '', traits = ''] = entry.split('|');
  return {
    id,
    traits: decodeTraits(traits),
    localCityId: decodeFlag(isLocal) ? cityId : null,
    trips: splitTrips(trips).map((trip) => decodeTrip(trip, cityId)),
  };
}

export function decodeMemberId(entry: string): string {
  const [, memberId = ''] = entry.split('|', 2);
  return memberId;
}

/**
 * True if `entry` is a local's or has a trip between the two day numbers. It parses only the
 * dates, so that a search can skip most of a page without decoding it.
 */
export function isEntryActive(entry: string, firstDay: number, lastDay = Infinity): boolean {
  const [version, , isLocal, trips = ''] = entry.split('|', 4);
  if (version !== FORMAT_VERSION) return false;
  if (decodeFlag(isLocal)) return true;
  return splitTrips(trips).some((trip) => {
    const [startDay, endDay] = trip.split(',', 2);
    return decodeNumber(startDay) <= lastDay && decodeNumber(endDay) >= firstDay;
  });
}

function encodeTrip(trip: MatchTrip): string {
  return [
    encodeDay(trip.startDate),
    encodeDay(trip.endDate),
    encodeEnum(TRIP_TYPES, trip.type),
    encodeFlag(trip.seekingCompanions),
    encodeEnum(TRIP_AUDIENCES, trip.audience),
  ].join(',');
}

function decodeTrip(encodedTrip: string, cityId: string): MatchTrip {
  const [startDate, endDate, type, seekingCompanions, audience] = encodedTrip.split(',');
  return {
    cityId,
    startDate: decodeDay(startDate),
    endDate: decodeDay(endDate),
    type: decodeEnum(TRIP_TYPES, type),
    seekingCompanions: decodeFlag(seekingCompanions),
    audience: decodeEnum(TRIP_AUDIENCES, audience),
  };
}

function encodeTraits(traits: Traits): string {
  return [
    encodeDay(traits.birthDate),
    encodeEnum(GENDERS, traits.gender),
    encodeFlag(traits.isVerified),
    encodeSet(INTERESTS, traits.interests),
    encodeSet(TRIP_TYPES, traits.travelStyle),
    ...traits.languages,
  ].join(',');
}

function decodeTraits(encodedTraits: string): Traits {
  const [birthDate, gender, isVerified, interests, travelStyle, ...languages] =
    encodedTraits.split(',');
  return {
    birthDate: decodeDay(birthDate),
    gender: decodeEnum(GENDERS, gender),
    isVerified: decodeFlag(isVerified),
    interests: decodeSet(INTERESTS, interests),
    travelStyle: decodeSet(TRIP_TYPES, travelStyle),
    languages: languages as LanguageCode[],
  };
}

function splitTrips(encodedTrips: string): string[] {
  return encodedTrips === '' ? [] : encodedTrips.split(';');
}
