import { Router } from 'express';

import { getUsers } from '../../functions/src/members/collections';
import { SEEDED_EMAIL_SUFFIX } from '../project';
import type { TestLogin } from '../TestLogin';
import type { AdminClients } from './adminClients';

/** Lists the seeded accounts and signs in as one without a mailed code. */
export function createLoginRouter({ auth, db }: AdminClients): Router {
  async function listLogins(): Promise<TestLogin[]> {
    const users = await getUsers(db).orderBy('createdAt').get();
    return users.docs.flatMap((user) => {
      const { email, role, status, profile } = user.data();
      if (!email.endsWith(SEEDED_EMAIL_SUFFIX)) return [];
      return { uid: user.id, email, role, status, displayName: profile?.displayName ?? email };
    });
  }

  const router = Router();

  router.get('/', async (_request, response) => {
    response.json(await listLogins());
  });

  router.post('/:uid/token', async (request, response) => {
    const login = (await listLogins()).find(({ uid }) => uid === request.params.uid);
    if (login) response.json({ token: await auth.createCustomToken(login.uid) });
    else response.sendStatus(404);
  });

  return router;
}
