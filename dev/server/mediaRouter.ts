import { randomUUID } from 'node:crypto';
import { raw, Router, type Request, type RequestHandler } from 'express';

import { PHOTO_MAX_BYTES } from '../../domain/limits';
import { parseMediaKey } from '../../domain/media';
import { getUsers } from '../../functions/src/members/collections';
import type { AdminClients } from './adminClients';
import { createMediaFiles } from './mediaFiles';

type KeyParams = Record<'kind' | 'ownerId' | 'name', string>;

const KEY_ROUTE = '/:kind/:ownerId/:name';
const READ_GRANT_LIFETIME_MS = 15 * 60_000;

function getKey({ params }: Request<KeyParams>): string {
  return `${params.kind}/${params.ownerId}/${params.name}`;
}

/** The HTTP side of the shared media store. Keys are unguessable, and nothing lists them. */
export function createMediaRouter({ auth, db }: AdminClients, mediaDirectory: string): Router {
  const files = createMediaFiles(mediaDirectory);
  const keysByReadGrant = new Map<unknown, string>();

  async function verifyCaller(request: Request) {
    const idToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    return auth.verifyIdToken(idToken).catch(() => null);
  }

  async function isAdmin(request: Request): Promise<boolean> {
    const caller = await verifyCaller(request);
    if (caller?.role !== 'admin') return false;
    const user = (await getUsers(db).doc(caller.uid).get()).data();
    return user?.role === 'admin' && user.status === 'approved';
  }

  const requireValidKey: RequestHandler<KeyParams> = (request, response, next) => {
    if (parseMediaKey(getKey(request))) next();
    else response.sendStatus(400);
  };

  const requireOwner: RequestHandler<KeyParams> = async (request, response, next) => {
    const caller = await verifyCaller(request);
    if (caller?.uid === request.params.ownerId) next();
    else response.sendStatus(403);
  };

  const requireAdmin: RequestHandler<KeyParams> = async (request, response, next) => {
    if (await isAdmin(request)) next();
    else response.sendStatus(403);
  };

  const requireReadAccess: RequestHandler<KeyParams> = (request, response, next) => {
    const hasGrant = keysByReadGrant.get(request.query.grant) === getKey(request);
    if (request.params.kind !== 'id' || hasGrant) next();
    else response.sendStatus(403);
  };

  const router = Router();
  router.use(KEY_ROUTE, requireValidKey);

  router.get(KEY_ROUTE, requireReadAccess, (request, response) => {
    const cacheControl = request.params.kind === 'id' ? 'no-store' : 'private, max-age=86400';
    const headers = { 'Content-Type': 'image/jpeg', 'Cache-Control': cacheControl };
    response.sendFile(getKey(request), { root: mediaDirectory, headers }, () => {
      if (!response.headersSent) response.sendStatus(404);
    });
  });

  // An image element sends no Authorization header, so an ID image's URL carries a grant instead.
  router.post(`${KEY_ROUTE}/grants`, requireAdmin, (request, response) => {
    const grant = randomUUID();
    keysByReadGrant.set(grant, getKey(request));
    setTimeout(() => keysByReadGrant.delete(grant), READ_GRANT_LIFETIME_MS).unref();
    response.json({ grant });
  });

  const parseBody = raw({ type: () => true, limit: PHOTO_MAX_BYTES });
  router.put(KEY_ROUTE, requireOwner, parseBody, async (request, response) => {
    await files.write(getKey(request), request.body as Buffer);
    response.sendStatus(204);
  });

  router.delete(KEY_ROUTE, requireOwner, async (request, response) => {
    await files.remove(getKey(request));
    response.sendStatus(204);
  });

  return router;
}
