import { afterEach, expect, test, vi } from 'vitest';

import { getPorts } from '../../dev/ports';
import { assertPortsFree, getStackPorts } from '../../scripts/stack/stackPorts';

afterEach(() => vi.unstubAllEnvs());

test('checkouts with different offsets share no port', () => {
  const offsets = Array.from({ length: 100 }, (_, index) => index * 10);
  const ports = offsets.flatMap((offset) => Object.values(getPorts(offset)));

  expect(new Set(ports).size).toBe(ports.length);
});

test('the stacks of one checkout share no port', () => {
  const purposes = ['dev', 'serverTests', 'benchmarks', 'browserTests'] as const;
  const ports = purposes.flatMap((purpose) => Object.values(getStackPorts(purpose)));

  expect(new Set(ports).size).toBe(ports.length);
});

test.each(['5', '-10', '500', 'ten'])('the offset %s is rejected', (offset) => {
  vi.stubEnv('WAYFELLOW_PORT_OFFSET', offset);

  expect(() => getStackPorts('dev')).toThrow('must be a multiple of 10');
});

test('an offset that yields a port blocked by browsers is rejected', () => {
  vi.stubEnv('WAYFELLOW_PORT_OFFSET', '60');

  expect(() => getStackPorts('dev')).toThrow('Browsers block port 5061');
});

test('a busy port is reported by number and service', async () => {
  const { firestore } = getStackPorts('serverTests');

  await expect(assertPortsFree({ firestore })).rejects.toThrow(`Port ${firestore} (firestore)`);
});
