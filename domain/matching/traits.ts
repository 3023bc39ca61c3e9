import type { Member } from '../model/user';
import type { Candidate, MatchTrip, SharedTraits, Traits } from './types';

export function toTraits({ profile, verification }: Member): Traits {
  const { birthDate, gender, interests, languages, travelStyle } = profile;
  const isVerified = verification === 'verified';
  return { birthDate, gender, isVerified, interests, languages, travelStyle };
}

export function toCandidate(member: Member, trips: MatchTrip[]): Candidate {
  const { homeCity, openToLocals } = member.profile;
  const localCityId = openToLocals ? homeCity.id : null;
  return { id: member.id, traits: toTraits(member), localCityId, trips };
}

/** Each list keeps the order of the viewer's profile. */
export function findSharedTraits(viewer: SharedTraits, other: SharedTraits): SharedTraits {
  return {
    interests: viewer.interests.filter((interest) => other.interests.includes(interest)),
    languages: viewer.languages.filter((language) => other.languages.includes(language)),
    travelStyle: viewer.travelStyle.filter((style) => other.travelStyle.includes(style)),
  };
}
