/** Paths shared by deep links, push messages and the public link pages. */
export const linkPaths = {
  post: (postId: string) => `post/${postId}`,
  profile: (memberId: string) => `member/${memberId}`,
  conversation: (memberId: string) => `chat/${memberId}`,
  incomingRequests: () => 'connections/incoming',
  invitation: (referralCode: string) => `join/${referralCode}`,
};

const LINK_KINDS = ['post', 'member', 'chat', 'connections', 'join'] as const;
const LAST_TWO_SEGMENTS_PATTERN = /(?:^|\/)([a-z]+)\/([A-Za-z0-9-]{1,64})\/?$/;

export interface LinkTarget {
  kind: (typeof LINK_KINDS)[number];
  id: string;
}

/** Accepts a bare link path or any URL that ends in one. A query or fragment is ignored. */
export function parseLink(url: string): LinkTarget | null {
  const [, kindSegment, id] = LAST_TWO_SEGMENTS_PATTERN.exec(url.replace(/[?#].*/, '')) ?? [];
  const kind = LINK_KINDS.find((candidate) => candidate === kindSegment);
  return kind && id ? { kind, id } : null;
}
