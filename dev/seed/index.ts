import type { ServerContext } from '../../functions/src/core/context';
import { findOrCreateAccount } from '../../functions/src/accounts/findOrCreateAccount';
import { seedChats } from './chats';
import { createCommunity, getSeedEmail, type PutMedia } from './community';
import { seedConnections } from './connections';
import { seedModeration } from './moderation';
import { seedProfiles } from './profiles';
import { seedTrips } from './trips';
import { seedWall } from './wall';

/** Fills an empty project through the server's own operations, so counts and ledgers are true. */
export async function seedCommunity(
  server: ServerContext,
  putMedia: PutMedia,
): Promise<{ referralCode: string }> {
  const community = await createCommunity(server, putMedia);
  await seedProfiles(community);
  await seedTrips(community);
  await seedConnections(community);
  await seedWall(community);
  await seedChats(community);
  await seedModeration(community);

  const { referralCode } = await findOrCreateAccount(server, getSeedEmail('maya'));
  return { referralCode };
}
