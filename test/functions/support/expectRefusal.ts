import { expect } from 'vitest';

export async function expectRefusal(call, reason, parameters = {}) {
  await expect(call).rejects.toMatchObject({ details: { reason, ...parameters } });
}
