import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../../../domain/days';
import { selectPage } from '../../../domain/matching/paging';
import { computeMatchScore } from '../../../domain/matching/ranking';
import { rankMatches } from '../../../domain/matching/rankMatches';
import { GENDERS } from '../../../domain/vocabulary';
import { buildCandidate, buildSearch } from './fixtures';

fc.configureGlobal({ seed: 20270601 });

const VIEWER = {
  interests: ['hiking', 'coffee', 'yoga'],
  languages: ['en', 'de'],
  travelStyle: ['solo', 'work'],
};
const search = buildSearch({ viewer: VIEWER });

const traitFields = {
  interests: fc.subarray(VIEWER.interests),
  languages: fc.subarray(VIEWER.languages),
  travelStyle: fc.subarray(VIEWER.travelStyle),
};
const signalsArbitrary = fc.record({
  daysTogether: fc.nat(100),
  seekingCompanions: fc.boolean(),
  isVerified: fc.boolean(),
  sharedTraits: fc.record(traitFields),
});
const tripArbitrary = fc.record({
  startDate: fc.nat(10).map((offset) => addDays('2027-06-10', offset)),
  seekingCompanions: fc.boolean(),
});
const candidateArbitrary = fc.record({
  ...traitFields,
  birthDate: fc.nat(20_000).map((offset) => addDays('1950-01-01', offset)),
  gender: fc.constantFrom(...GENDERS),
  isVerified: fc.boolean(),
  trips: fc.tuple(tripArbitrary),
});
const candidatesArbitrary = fc
  .array(candidateArbitrary, { maxLength: 70, size: 'max' })
  .map((list) => list.map((options, index) => buildCandidate({ ...options, id: `id-${index}` })));

function assertProperty(arbitrary, check) {
  fc.assert(fc.property(arbitrary, check));
}

test('one more day together raises the score', () => {
  assertProperty(signalsArbitrary, (signals) => {
    const longer = { ...signals, daysTogether: signals.daysTogether + 1 };

    expect(computeMatchScore(longer)).toBeGreaterThan(computeMatchScore(signals));
  });
});

test.each(['seekingCompanions', 'isVerified'])('%s raises the score', (key) => {
  assertProperty(signalsArbitrary, (signals) => {
    const scoreWithout = computeMatchScore({ ...signals, [key]: false });

    expect(computeMatchScore({ ...signals, [key]: true })).toBeGreaterThan(scoreWithout);
  });
});

test.each([
  ['interests', 'diving'],
  ['languages', 'pt'],
  ['travelStyle', 'group'],
])('one more shared value in %s raises the score', (key, value) => {
  assertProperty(signalsArbitrary, (signals) => {
    const sharedTraits = { ...signals.sharedTraits, [key]: [...signals.sharedTraits[key], value] };

    expect(computeMatchScore({ ...signals, sharedTraits })).toBeGreaterThan(
      computeMatchScore(signals),
    );
  });
});

test('a few days with much in common outrank a longer stay with nothing in common', () => {
  const longer = buildCandidate({ id: 'longer' });
  const similar = buildCandidate({
    ...VIEWER,
    id: 'similar',
    trips: [{ startDate: '2027-06-18' }],
  });

  expect(rankMatches(search, [longer, similar])[0].memberId).toBe('similar');
});

test('age and gender never affect rank', () => {
  assertProperty(candidatesArbitrary, (candidates) => {
    const uniformCandidates = candidates.map((candidate) => ({
      ...candidate,
      traits: { ...candidate.traits, birthDate: '1990-01-01', gender: 'male' },
    }));

    expect(rankMatches(search, uniformCandidates)).toEqual(rankMatches(search, candidates));
  });
});

test('the order of the candidates does not affect rank', () => {
  assertProperty(candidatesArbitrary, (candidates) => {
    expect(rankMatches(search, candidates.toReversed())).toEqual(rankMatches(search, candidates));
  });
});

test('the pages concatenate to the whole ranking', () => {
  assertProperty(candidatesArbitrary, (candidates) => {
    const matches = rankMatches(search, candidates);

    const pages = [selectPage(matches, null)];
    while (pages.at(-1).nextCursor) pages.push(selectPage(matches, pages.at(-1).nextCursor));

    expect(pages.flatMap((page) => page.items)).toEqual(matches);
  });
});

test('the second page has no gap after the members of the first have left', () => {
  const candidates = Array.from({ length: 25 }, (_, index) => buildCandidate({ id: `${index}` }));
  const matches = rankMatches(search, candidates);
  const { nextCursor } = selectPage(matches, null);
  const remainingMatches = matches.slice(20);

  expect(selectPage(remainingMatches, nextCursor).items).toEqual(remainingMatches);
});
