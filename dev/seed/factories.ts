import { randomUUID } from 'node:crypto';

import type { ParsedInput } from '../../domain/contract';
import type { UserDocument } from '../../domain/model/user';
import { findOrCreateAccount } from '../../functions/src/accounts/findOrCreateAccount';
import { toProfile } from '../../functions/src/accounts/toProfile';
import type { ServerContext } from '../../functions/src/core/context';
import { requireUser, updateUser, type UserChanges } from '../../functions/src/members/updateUser';
import { createActor, type Actor } from './actors';
import { CITY_IDS } from './cityIds';

type ProfileInput = ParsedInput<'saveProfile'>;

interface MemberOptions extends Omit<UserChanges, 'profile'> {
  /** Null creates an account that has not submitted a profile. */
  profile?: Partial<ProfileInput> | null;
}

export function buildProfileInput(overrides: Partial<ProfileInput> = {}): ProfileInput {
  return {
    displayName: 'Alex',
    birthDate: '1995-04-12',
    gender: 'female',
    bio: 'One good walk a day.',
    languages: ['en'],
    interests: ['hiking'],
    travelStyle: ['solo'],
    homeCityId: CITY_IDS.berlin,
    travelCityIds: [],
    openToLocals: false,
    photoKeys: [],
    ...overrides,
  };
}

/** Sets a user's state directly, for tests and benchmarks that do not exercise moderation. */
export function patchUser(
  server: ServerContext,
  userId: string,
  changes: UserChanges,
): Promise<UserDocument> {
  return server.db.runTransaction(async (transaction) =>
    updateUser(server, transaction, await requireUser(server, transaction, userId), changes),
  );
}

/** Creates a user who by default is an approved member with a profile. */
export async function createMember(
  server: ServerContext,
  { email = `${randomUUID()}@example.test`, profile = {}, ...changes }: MemberOptions = {},
): Promise<Actor & { user: UserDocument }> {
  const account = await findOrCreateAccount(server, email);
  const approval: UserChanges | null = profile && {
    profile: toProfile(buildProfileInput(profile)),
    status: 'approved',
    submittedAt: server.now,
  };
  const user = await patchUser(server, account.id, { ...approval, ...changes });
  await server.auth.createUser({ uid: user.id });
  if (user.role === 'admin') await server.auth.setCustomUserClaims(user.id, { role: user.role });
  return { ...createActor(server, user.id, user.role), user };
}
