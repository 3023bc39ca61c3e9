const MEDIA_KINDS = ['profile', 'post', 'chat', 'id'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

const MEDIA_KEY_PATTERN = /^([a-z]+)\/([A-Za-z0-9-]{1,64})\/[A-Za-z0-9-]{20,64}$/;

/** `randomId` must be unguessable, because knowing a key outside `id/` grants read access. */
export function buildMediaKey(kind: MediaKind, ownerId: string, randomId: string): string {
  return `${buildMediaPrefix(kind, ownerId)}${randomId}`;
}

export function parseMediaKey(key: string): { kind: MediaKind; ownerId: string } | null {
  const [, kindSegment, ownerId] = MEDIA_KEY_PATTERN.exec(key) ?? [];
  const kind = MEDIA_KINDS.find((candidate) => candidate === kindSegment);
  return kind && ownerId ? { kind, ownerId } : null;
}

export function buildMediaPrefix(kind: MediaKind, ownerId: string): string {
  return `${kind}/${ownerId}/`;
}

export function listMediaPrefixes(ownerId: string): string[] {
  return MEDIA_KINDS.map((kind) => buildMediaPrefix(kind, ownerId));
}
