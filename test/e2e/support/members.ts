import { createMember } from '../../../dev/seed/factories';

/** Has the maximum length of 50 characters. */
export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff Jr';
export const RIGHT_TO_LEFT_NAME = 'ليلى عبد الرحمن';

export function createNamedMembers(server, ...displayNames) {
  return Promise.all(
    displayNames.map((displayName) => createMember(server, { profile: { displayName } })),
  );
}
