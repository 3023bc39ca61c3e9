import {
  mergeNewestPage,
  MESSAGE_PAGE_SIZE,
  selectRecentPages,
} from '../../../app/utils/chat/messageRanges';
import { buildMessage, buildRange } from './fixtures';

describe('mergeNewestPage', () => {
  test('keeps the messages that have left the newest page', () => {
    expect(mergeNewestPage(buildRange([1, 2, 3]), buildRange([3, 4], true))).toEqual(
      buildRange([1, 2, 3, 4]),
    );
  });

  test('drops loaded messages that may be followed by a gap', () => {
    const page = buildRange([8, 9], true);

    expect(mergeNewestPage(buildRange([1, 2]), page)).toEqual(page);
  });

  test('ignores an empty page that arrives after the first message', () => {
    expect(mergeNewestPage(buildRange([1]), buildRange([]))).toEqual(buildRange([1]));
  });

  test('replaces a message that has been erased', () => {
    const page = { messages: [{ ...buildMessage(1), body: '' }], hasOlder: false };

    expect(mergeNewestPage(buildRange([1]), page)).toEqual(page);
  });
});

describe('selectRecentPages', () => {
  test('keeps only the newest page of a conversation', () => {
    const sentAts = Array.from({ length: MESSAGE_PAGE_SIZE + 1 }, (_, index) => index);

    expect(selectRecentPages({ ben: buildRange(sentAts) }, Infinity)).toEqual({
      ben: buildRange(sentAts.slice(1), true),
    });
  });

  test('omits the least recently active conversation when over the size limit', () => {
    const recentRanges = { cleo: buildRange([2]) };
    const maxCharacters = JSON.stringify(recentRanges).length;

    expect(selectRecentPages({ ben: buildRange([1]), ...recentRanges }, maxCharacters)).toEqual(
      recentRanges,
    );
  });
});
