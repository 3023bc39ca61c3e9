import type { Page } from '../contract/views';
import { OperationError } from '../errors';
import { PAGE_SIZE } from '../limits';
import { compareRankPositions } from './ranking';
import type { RankedMatch, RankPosition } from './types';

const CURSOR_PATTERN = /^(\d{1,6})\.([A-Za-z0-9-]+)$/;

/**
 * A cursor is a rank position, not an offset, so members who join or leave the results between
 * two requests cause no repeats or gaps among the others.
 */
export function selectPage(matches: RankedMatch[], cursor: string | null): Page<RankedMatch> {
  const position = cursor ? decodeCursor(cursor) : null;
  const remainingMatches = position
    ? matches.filter((match) => compareRankPositions(match, position) > 0)
    : matches;

  const items = remainingMatches.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = remainingMatches.length > PAGE_SIZE;
  return { items, nextCursor: lastItem && hasNextPage ? encodeCursor(lastItem) : null };
}

function encodeCursor({ score, memberId }: RankPosition): string {
  return `${score}.${memberId}`;
}

function decodeCursor(cursor: string): RankPosition {
  const [, score, memberId] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!memberId) throw new OperationError('invalidInput', { field: 'cursor' });
  return { score: Number(score), memberId };
}
