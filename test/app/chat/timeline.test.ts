import { buildTimeline } from '../../../app/utils/chat/timeline';
import { MS_PER_DAY } from '../../../domain/days';
import { buildMessage, buildRange } from './fixtures';

const ONE_DAY = MS_PER_DAY * 1000;

function buildItems(sources) {
  return buildTimeline({ userId: 'ana', range: buildRange([]), outboxMessages: [], ...sources });
}

function listStatuses(sources) {
  return buildItems(sources)
    .filter(({ type }) => type === 'message')
    .map(({ message }) => message.status);
}

describe('ticks', () => {
  test('a stored message is sent while the partner has no receipt', () => {
    expect(listStatuses({ range: buildRange([1]) })).toEqual(['sent']);
  });

  test('the receipt separates messages that are one microsecond apart', () => {
    const partnerReceipt = { seenUpTo: 1, deliveredUpTo: 2 };

    expect(listStatuses({ range: buildRange([1, 2, 3]), partnerReceipt })).toEqual([
      'seen',
      'delivered',
      'sent',
    ]);
  });

  test('a message can be seen without a delivered mark', () => {
    const partnerReceipt = { seenUpTo: 1, deliveredUpTo: 0 };

    expect(listStatuses({ range: buildRange([1]), partnerReceipt })).toEqual(['seen']);
  });

  test("the partner's message has no status", () => {
    expect(listStatuses({ range: { messages: [buildMessage(1, 'ben')] } })).toEqual([null]);
  });
});

describe('an outbox message', () => {
  test('shows once, as sent, if it is already stored', () => {
    const outboxMessages = [{ id: '1', queuedAt: 0 }];

    expect(listStatuses({ range: buildRange([1]), outboxMessages })).toEqual(['sent']);
  });

  test("follows the stored messages although the device's clock is behind", () => {
    const outboxMessages = [{ id: 'new', queuedAt: 0 }];

    expect(listStatuses({ range: buildRange([ONE_DAY]), outboxMessages })).toEqual([
      'sent',
      'queued',
    ]);
  });

  test('stays before later messages once it is refused', () => {
    const outboxMessages = [{ id: 'new', queuedAt: 0, isRefused: true }];

    expect(listStatuses({ range: buildRange([ONE_DAY]), outboxMessages })).toEqual([
      'refused',
      'sent',
    ]);
  });
});

describe('day labels', () => {
  const listTypes = (range) => buildItems({ range }).map(({ type }) => type);

  test('precede the first message of each day', () => {
    expect(listTypes(buildRange([1, 2, ONE_DAY]))).toEqual([
      'day',
      'message',
      'message',
      'day',
      'message',
    ]);
  });

  test('omit the oldest loaded day while older pages remain', () => {
    expect(listTypes(buildRange([1], true))).toEqual(['message']);
  });
});
