import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import type { MediaStore } from '../../app/services/MediaStore';
import { buildMediaKey, type MediaKind } from '../../domain/media';
import type { MediaRemover } from '../../functions/src/core/services';

export type AccountKind = 'signedOut' | 'member' | 'admin' | 'formerAdmin' | 'suspendedAdmin';

interface MediaProvider {
  /** Creates an account and returns the store as the app would build it for that account. */
  createClient: (accountKind: AccountKind) => Promise<{ uid: string; store: MediaStore }>;
  remover: MediaRemover;
}

function createFile(content: string) {
  return { uri: `data:image/jpeg;base64,${btoa(content)}` };
}

/** Loads a key as an image element would, with no credentials. Returns null if that fails. */
async function readContent(store: MediaStore, key: string) {
  const url = await store.get(key).catch(() => null);
  const response = url ? await fetch(url) : null;
  return response?.ok ? response.text() : null;
}

/** What any media provider that is shared between devices must do. */
export function describeMediaStoreContract(name: string, { createClient, remover }: MediaProvider) {
  async function storeFile(kind: MediaKind) {
    const { uid, store } = await createClient('member');
    const key = buildMediaKey(kind, uid, randomUUID());
    return { uid, store, key, url: await store.put(createFile('original'), key) };
  }

  describe(`${name} meets the MediaStore contract`, () => {
    test.each(['profile', 'post', 'chat'] as const)('a member reads a %s key', async (kind) => {
      const { key } = await storeFile(kind);
      const reader = await createClient('member');

      expect(await readContent(reader.store, key)).toBe('original');
    });

    test('the owner can retry an upload', async () => {
      const { store, key } = await storeFile('post');
      await store.put(createFile('original'), key);

      expect(await readContent(store, key)).toBe('original');
    });

    test('the owner can remove a key, and retry the removal', async () => {
      const { store, key } = await storeFile('post');
      await store.remove(key);
      await store.remove(key);

      expect(await readContent(store, key)).toBeNull();
    });

    describe.each(['signedOut', 'member', 'admin'] as const)('another %s account', (kind) => {
      test('cannot overwrite a key', async () => {
        const { store, key } = await storeFile('profile');
        const other = await createClient(kind);

        await expect(other.store.put(createFile('replacement'), key)).rejects.toThrow();
        expect(await readContent(store, key)).toBe('original');
      });

      test('cannot remove a key', async () => {
        const { store, key } = await storeFile('profile');
        const other = await createClient(kind);

        await expect(other.store.remove(key)).rejects.toThrow();
        expect(await readContent(store, key)).toBe('original');
      });
    });

    test('an admin reads an ID image', async () => {
      const { key } = await storeFile('id');
      const admin = await createClient('admin');

      expect(await readContent(admin.store, key)).toBe('original');
    });

    test.each(['signedOut', 'member', 'formerAdmin', 'suspendedAdmin'] as const)(
      'a %s account cannot read an ID image',
      async (kind) => {
        const { key } = await storeFile('id');
        const reader = await createClient(kind);

        expect(await readContent(reader.store, key)).toBeNull();
      },
    );

    test('the URL that put returns does not expose an ID image', async () => {
      const { url } = await storeFile('id');

      expect((await fetch(url)).ok).toBe(false);
    });

    test('the keys of a member are not listed', async () => {
      const { uid, store } = await storeFile('chat');

      expect(await readContent(store, `chat/${uid}/`)).toBeNull();
    });

    test('a key that is short enough to guess is refused', async () => {
      const { uid, store } = await createClient('member');

      await expect(store.put(createFile('original'), `chat/${uid}/1`)).rejects.toThrow();
    });

    test('the server removes a key', async () => {
      const { store, key } = await storeFile('post');
      await remover.remove(key);

      expect(await readContent(store, key)).toBeNull();
    });

    test('the server removes only the keys under a prefix', async () => {
      const removed = await storeFile('post');
      const retained = await storeFile('post');
      await remover.removeByPrefix(`post/${removed.uid}/`);

      expect(await readContent(removed.store, removed.key)).toBeNull();
      expect(await readContent(retained.store, retained.key)).toBe('original');
    });
  });
}
