import { beforeAll, describe, expect, test } from 'vitest';

import { memberContract } from '../../../domain/contract';
import { expectRefusal } from '../support/expectRefusal';
import { createVisibilityFixture, HIDDEN_STATES, mentionsHiddenPerson } from './visibilityFixture';
import { VISIBILITY_TABLE } from './visibilityTable';

const ROWS = Object.entries(VISIBILITY_TABLE).flatMap(([operation, rows]) =>
  rows.map((row, index) => ({ ...row, operation, position: index + 1 })),
);

let fixture;

const listRows = (rule) => ROWS.filter((row) => row.rule === rule);
const callRow = ({ operation, getInput }) => fixture.viewer.call(operation, getInput(fixture));

function defineStateIndependentTests() {
  test.each(listRows('silent'))('$operation $position succeeds with no result', async (row) => {
    expect(await callRow(row)).toBeUndefined();
  });

  test.each(listRows('ownerOnly'))('$operation $position refuses their content', async (row) => {
    await expectRefusal(callRow(row), 'notAvailable');
  });
}

test('every member operation has a row in the table', () => {
  expect(Object.keys(VISIBILITY_TABLE).sort()).toEqual(Object.keys(memberContract).sort());
});

// These cases prove that each row reaches the person, so the hidden cases cannot pass vacuously.
describe('a visible person', () => {
  beforeAll(async () => {
    fixture = await createVisibilityFixture();
  });

  test.each(listRows('omitted'))('$operation $position shows them', async (row) => {
    expect(row.showsPerson(await callRow(row))).toBe(true);
  });

  test.each(listRows('unavailable'))('$operation $position succeeds', async (row) => {
    await expect(callRow(row)).resolves.not.toThrow();
  });

  defineStateIndependentTests();
});

describe.each(Object.keys(HIDDEN_STATES))('a person in the state %s', (state) => {
  const refusedRows = listRows('unavailable').filter((row) => row.anonymousIn !== state);
  const anonymousRows = listRows('unavailable').filter((row) => row.anonymousIn === state);

  beforeAll(async () => {
    fixture = await createVisibilityFixture(HIDDEN_STATES[state]);
  });

  test.each(listRows('omitted'))('$operation $position omits them', async (row) => {
    expect(row.showsPerson(await callRow(row))).toBe(row.shownIn.includes(state));
  });

  test.each(refusedRows)('$operation $position is not available and sends no push', async (row) => {
    await expectRefusal(callRow(row), 'notAvailable');
    expect(fixture.server.sentPushes).toEqual([]);
  });

  test.each(anonymousRows)('$operation $position answers without their name', async (row) => {
    expect(mentionsHiddenPerson(await callRow(row))).toBe(false);
  });

  defineStateIndependentTests();
});
