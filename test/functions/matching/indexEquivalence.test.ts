import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEFAULT_DISCOVER_FILTERS } from '../../../domain/contract/discover';
import { getIndexPages, getIndexPlacements } from '../../../functions/src/matching/collections';
import { rebuildMatchIndex } from '../../../functions/src/matching/rebuildMatchIndex';
import { createTestServer } from '../support/testServer';
import { applyScenario, resolveRange } from './applyScenario';
import { scenarioArbitrary } from './arbitraries';
import { scanMatches } from './plainScan';

const PARAMETERS = {
  seed: Number(process.env.MATCH_TEST_SEED ?? 20270601),
  numRuns: Number(process.env.MATCH_TEST_RUNS ?? 8),
  // Shrinking would replay hundreds of scenarios on the emulator.
  endOnFailure: true,
  unbiased: true,
};

function buildRequests(server, members, searches) {
  return searches
    .map(({ memberIndex, kind, cityId, relativeRange, filters }) => {
      const viewer = members[memberIndex];
      const scope = { kind, cityId, ...resolveRange(server, viewer, relativeRange) };
      return { viewer, input: { scope, filters: { ...DEFAULT_DISCOVER_FILTERS, ...filters } } };
    })
    .filter(({ viewer }) => viewer.user.status === 'approved');
}

async function searchIndex({ viewer, input }) {
  const { items, travelerCount, localCount } = await viewer.call('searchMatches', input);
  const rows = items.map(({ member, daysTogether, localCity }) => ({
    memberId: member.id,
    daysTogether,
    isLocal: localCity !== null,
  }));
  return { rows, travelerCount, localCount };
}

async function searchByScan(server, { viewer, input }) {
  const rows = await scanMatches(server, viewer.id, input);
  const localCount = rows.filter((row) => row.isLocal).length;
  return { rows, travelerCount: rows.length - localCount, localCount };
}

async function rebuildFromScratch(server) {
  await server.db.recursiveDelete(getIndexPages(server.db));
  await server.db.recursiveDelete(getIndexPlacements(server.db));
  await rebuildMatchIndex(server);
}

test('the maintained index and a rebuilt index both give the results of a plain scan', async () => {
  let comparedRowCount = 0;

  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const server = createTestServer();
    const members = await applyScenario(server, scenario);
    const requests = buildRequests(server, members, scenario.searches);
    const expected = await Promise.all(requests.map((request) => searchByScan(server, request)));
    comparedRowCount += expected.flatMap((result) => result.rows).length;

    expect(await Promise.all(requests.map(searchIndex))).toEqual(expected);
    await rebuildFromScratch(server);
    expect(await Promise.all(requests.map(searchIndex))).toEqual(expected);
  });
  await fc.assert(property, PARAMETERS);

  // Guards against arbitraries that only ever produce empty results.
  expect(comparedRowCount).toBeGreaterThan(10 * PARAMETERS.numRuns);
});
