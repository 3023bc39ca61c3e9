import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  applyConnectionEvent,
  getConnectionStatus,
  getConversationState,
} from '../../domain/connections';
import { CONNECTION_ACTIONS } from '../../domain/contract/connections';
import { MS_PER_DAY } from '../../domain/days';
import { OperationError } from '../../domain/errors';

const NOW = Date.parse('2027-06-01T12:00:00Z');
const COOLDOWN_END = NOW + 30 * MS_PER_DAY;

/** `step` is an actor id (`a` or `b`) and an action, such as "a request". */
function applyStep(connection, step, now = NOW) {
  const [actorId, action] = step.split(' ');
  const partnerId = actorId === 'a' ? 'b' : 'a';
  return applyConnectionEvent(connection, { action, actorId, partnerId, now });
}

function applySteps(steps) {
  return steps.reduce((connection, step) => applyStep(connection, step), undefined);
}

function applyStepIfAllowed(connection, step) {
  try {
    return applyStep(connection, step) ?? connection;
  } catch (error) {
    if (error instanceof OperationError) return connection;
    throw error;
  }
}

/** Returns the new state, "unchanged", or the reason of the refusal. */
function getOutcome(connection, step) {
  try {
    return applyStep(connection, step)?.state ?? 'unchanged';
  } catch (error) {
    return error.details.reason;
  }
}

// prettier-ignore
const OUTCOMES_BY_STATUS = {
  //          request            accept        decline       cancel        disconnect
  none:      ['requested',       'staleState', 'unchanged',  'unchanged',  'unchanged'],
  outgoing:  ['unchanged',       'staleState', 'unchanged',  'cancelled',  'unchanged'],
  incoming:  ['connected',       'connected',  'declined',   'unchanged',  'unchanged'],
  connected: ['unchanged',       'unchanged',  'staleState', 'staleState', 'cancelled'],
  cooldown:  ['requestCooldown', 'staleState', 'unchanged',  'unchanged',  'unchanged'],
};

describe.each([
  { steps: [], status: 'none' },
  { steps: ['a request'], status: 'outgoing' },
  { steps: ['b request'], status: 'incoming' },
  { steps: ['a request', 'b accept'], status: 'connected' },
  { steps: ['b request', 'a accept'], status: 'connected' },
  { steps: ['a request', 'b decline'], status: 'cooldown' },
  { steps: ['b request', 'a decline'], status: 'none' },
  { steps: ['a request', 'a cancel'], status: 'none' },
  { steps: ['b request', 'b cancel'], status: 'none' },
  { steps: ['a request', 'b accept', 'a disconnect'], status: 'none' },
  { steps: ['a request', 'b accept', 'b disconnect'], status: 'none' },
  { steps: ['a request', 'b decline', 'b request'], status: 'incoming' },
  { steps: ['a request', 'b decline', 'b request', 'b cancel'], status: 'cooldown' },
  { steps: ['a request', 'b decline', 'b request', 'a decline'], status: 'cooldown' },
])('after $steps', ({ steps, status }) => {
  const connection = applySteps(steps);
  const outcomes = OUTCOMES_BY_STATUS[status];

  test(`the status for a is ${status}`, () => {
    expect(getConnectionStatus(connection, 'a', NOW).kind).toBe(status);
  });

  test.each(CONNECTION_ACTIONS.map((action, index) => [action, outcomes[index]]))(
    '%s by a results in %s',
    (action, expected) => {
      expect(getOutcome(connection, `a ${action}`)).toBe(expected);
    },
  );
});

describe('the cooldown after a decline', () => {
  const declined = applySteps(['a request', 'b decline']);

  test('shows the requester when it ends', () => {
    const status = getConnectionStatus(declined, 'a', NOW);

    expect(status).toEqual({ kind: 'cooldown', endsAt: COOLDOWN_END });
  });

  test('refuses a request in its last millisecond', () => {
    expect(() => applyStep(declined, 'a request', COOLDOWN_END - 1)).toThrow('requestCooldown');
  });

  test('ends after exactly 30 days', () => {
    expect(applyStep(declined, 'a request', COOLDOWN_END).state).toBe('requested');
  });
});

test('a disconnect gives the same connection whoever caused it', () => {
  const connected = applySteps(['a request', 'b accept']);

  expect(applyStep(connected, 'a disconnect')).toEqual(applyStep(connected, 'b disconnect'));
});

test('repeating the last action of any history changes nothing', () => {
  const allSteps = CONNECTION_ACTIONS.flatMap((action) => [`a ${action}`, `b ${action}`]);
  const histories = fc.array(fc.constantFrom(...allSteps), { minLength: 1, maxLength: 20 });

  fc.assert(
    fc.property(histories, (steps) => {
      const connection = steps.reduce(applyStepIfAllowed, undefined);

      expect(applyStepIfAllowed(connection, steps.at(-1))).toEqual(connection);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['connected', null, 'open'],
  ['cancelled', null, 'ended'],
  ['requested', null, 'ended'],
  ['connected', 'blocked', 'unavailable'],
  ['connected', 'suspended', 'unavailable'],
  ['connected', 'deleted', 'ended'],
])('a %s pair with restriction %s has an %s conversation', (state, restriction, expected) => {
  expect(getConversationState(state, restriction)).toBe(expected);
});
