import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { buildMediaKey, type MediaKind } from '../../../domain/media';
import type { StackServerContext } from '../../../scripts/stack/stackConfig';

/** Puts a plain JPEG in the stack's media store and returns its key. */
export async function storePhoto(server: StackServerContext, kind: MediaKind, ownerId: string) {
  const key = buildMediaKey(kind, ownerId, randomUUID());
  const image = sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } });
  await server.media.write(key, await image.jpeg().toBuffer());
  return key;
}
