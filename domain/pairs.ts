export type MemberPair = [string, string];

export function sortPair(firstId: string, secondId: string): MemberPair {
  return firstId < secondId ? [firstId, secondId] : [secondId, firstId];
}

/** The id of a pair's connection and conversation documents. Member ids contain no underscore. */
export function buildPairId(firstId: string, secondId: string): string {
  return sortPair(firstId, secondId).join('_');
}

export function getPartnerId([firstId, secondId]: MemberPair, memberId: string): string {
  return firstId === memberId ? secondId : firstId;
}
