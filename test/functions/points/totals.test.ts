import { describe, expect } from 'vitest';

import { createMember, setTime } from '../support/testServer';
import { buildCommentInput, buildPostInput, test } from '../wall/wallFixture';

const PERIOD_ENDS = [
  { lastDay: '2027-07-31', nextDay: '2027-08-01', expected: { year: 12, quarter: 12, month: 2 } },
  { lastDay: '2027-09-30', nextDay: '2027-10-01', expected: { year: 12, quarter: 2, month: 2 } },
  { lastDay: '2027-12-31', nextDay: '2028-01-01', expected: { year: 2, quarter: 2, month: 2 } },
];

/** Awards 10 points at `postTime` and 2 points at `commentTime`, then reads the totals. */
async function readTotalsAfterAwards(server, timeZone, postTime, commentTime) {
  const member = await createMember(server, { timeZone });
  setTime(server, postTime);
  const { post } = await member.call('createPost', buildPostInput());
  setTime(server, commentTime);
  await member.call('createComment', buildCommentInput(post.id));
  return member.call('getPointTotals', {});
}

describe.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
  ['Asia/Kathmandu', '+05:45'],
])('in %s', (timeZone, offset) => {
  test.for(PERIOD_ENDS)(
    'periods end at local midnight after $lastDay',
    async ({ lastDay, nextDay, expected }, { server }) => {
      const postTime = `${lastDay}T23:59:59.999${offset}`;
      const commentTime = `${nextDay}T00:00:00${offset}`;

      const totals = await readTotalsAfterAwards(server, timeZone, postTime, commentTime);

      expect(totals).toEqual({ ...expected, total: 12 });
    },
  );
});

test("a month starts at its first day's offset when daylight saving time begins later", async ({
  server,
}) => {
  const postTime = '2028-02-29T23:30:00-08:00';
  const commentTime = '2028-03-20T12:00:00-07:00';

  const totals = await readTotalsAfterAwards(server, 'America/Los_Angeles', postTime, commentTime);

  expect(totals.month).toBe(2);
});

test('a reversal is dated now, so a period can be negative', async ({
  server,
  wall,
  author,
  postId,
}) => {
  setTime(server, '2027-07-15T12:00:00Z');

  await wall.deletePost(author, postId);

  expect(await author.call('getPointTotals', {})).toEqual({
    total: 0,
    year: 0,
    quarter: -10,
    month: -10,
  });
});

test('an empty ledger has totals of zero', async ({ reader }) => {
  expect(await reader.call('getPointTotals', {})).toEqual({
    total: 0,
    year: 0,
    quarter: 0,
    month: 0,
  });
});
