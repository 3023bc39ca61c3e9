import type { ServerContext } from '../../functions/src/core/context';
import { createMember } from './factories';

export async function seedCommunity(
  server: ServerContext,
  _putMedia: (key: string, jpeg: Buffer) => Promise<void>,
): Promise<{ referralCode: string }> {
  const { user } = await createMember(server, { email: 'alex@wayfellow.test' });
  return { referralCode: user.referralCode };
}
