import { PROJECT_ID } from '../../dev/project';
import { createMember, patchUser } from '../../dev/seed/factories';
import { createAdminClients } from '../../dev/server/adminClients';
import { createMediaFiles } from '../../dev/server/mediaFiles';
import { createSharedMediaStore } from '../../dev/services/sharedMediaStore';
import { uploadFile } from '../../dev/services/uploadFile.web';
import { createTestServer } from '../functions/support/testServer';
import { signInFromNode } from '../support/signInFromNode';
import { describeMediaStoreContract, type AccountKind } from './mediaStoreContract';
import { startTestDevServer } from './startTestDevServer';

const server = createTestServer(createAdminClients(PROJECT_ID));
const { devServerUrl, mediaDirectory } = await startTestDevServer(server);

async function createClient(accountKind: AccountKind) {
  const role = ['signedOut', 'member'].includes(accountKind) ? 'member' : 'admin';
  const { id: uid } = await createMember(server, { role });
  const user = await signInFromNode(await server.auth.createCustomToken(uid));

  // These two keep the admin claim in their ID token.
  if (accountKind === 'formerAdmin') await patchUser(server, uid, { role: 'member' });
  if (accountKind === 'suspendedAdmin') await patchUser(server, uid, { status: 'suspended' });

  const getIdToken = async () => (accountKind === 'signedOut' ? undefined : user.getIdToken());
  return { uid, store: createSharedMediaStore({ devServerUrl, getIdToken, uploadFile }) };
}

describeMediaStoreContract('The shared dev store', {
  createClient,
  remover: createMediaFiles(mediaDirectory),
});
