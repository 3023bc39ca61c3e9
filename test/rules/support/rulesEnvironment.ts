import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll } from 'vitest';

// The SDK logs every denied write, and most writes in these tests are expected to be denied.
setLogLevel('silent');

/** Loads `firestore.rules` into an empty emulator project. Call it at the top of a test file. */
export async function createRulesEnvironment() {
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  afterAll(() => environment.cleanup());

  /** Writes `{ [path]: data }` with the rules disabled. */
  function seedDocuments(documentsByPath, setOptions = {}) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      const batch = writeBatch(db);
      for (const path of Object.keys(documentsByPath)) {
        batch.set(doc(db, path), documentsByPath[path], setOptions);
      }
      await batch.commit();
    });
  }

  /** Creates a user document and returns a client whose token has the role claim `roleClaim`. */
  async function createClient({ status = 'approved', role = 'member', roleClaim = 'member' } = {}) {
    const id = randomUUID();
    await seedDocuments({ [`users/${id}`]: { id, status, role, verification: 'none' } });
    return { id, db: environment.authenticatedContext(id, { role: roleClaim }).firestore() };
  }

  function createClientWithoutAccount() {
    const id = randomUUID();
    return { id, db: environment.authenticatedContext(id).firestore() };
  }

  function createSignedOutClient() {
    return { id: 'signed-out', db: environment.unauthenticatedContext().firestore() };
  }

  return { seedDocuments, createClient, createClientWithoutAccount, createSignedOutClient };
}
