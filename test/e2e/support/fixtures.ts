import { test as base, expect } from '@playwright/test';

import { connectToStack, type StackServerContext } from '../../../scripts/stack/stackConfig';
import type { DeviceOptions } from './devices';
import { createPerson, type Person } from './person';
import { stackConfig } from './stack';

interface TestFixtures {
  /** Opens the app on an empty device, signed out unless `uid` is given. */
  openApp: (path?: string, options?: DeviceOptions, uid?: string) => Promise<Person>;
  /** Opens the app on a device where `uid` is already signed in. */
  openAppAs: (uid: string, path?: string, options?: DeviceOptions) => Promise<Person>;
}

interface WorkerFixtures {
  /** The context for arranging data through the server's own operations. */
  server: StackServerContext;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [({}, provide) => provide(connectToStack(stackConfig)), { scope: 'worker' }],

  async openApp({ browser, server }, provide) {
    const people: Person[] = [];
    await provide(async (path = '/', options, uid) => {
      const customToken = uid && (await server.auth.createCustomToken(uid));
      const person = await createPerson(browser, options, customToken);
      people.push(person);
      await person.page.goto(path);
      return person;
    });

    const errors = people.flatMap((person) => person.getUnexpectedErrors());
    await Promise.all(people.map((person) => person.closeApp()));
    expect(errors, 'browser errors').toEqual([]);
  },

  openAppAs: ({ openApp }, provide) => provide((uid, path, options) => openApp(path, options, uid)),
});
