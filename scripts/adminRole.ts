import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { OperationError, type ErrorReason } from '../domain/errors';
import { setAdminRole } from '../functions/src/admin/setAdminRole';
import { runScript } from './stack/lifecycle';
import { ScriptError } from './stack/ScriptError';

const USAGE = 'Usage: npm run admin -- <grant|revoke> <email> --project <project id>';

const REFUSAL_MESSAGES: Partial<Record<ErrorReason, string>> = {
  invalidEmail: 'is not a valid email address.',
  notAvailable: 'has no account with a profile. Sign in to the app and submit a profile first.',
  notApproved: 'is suspended. Restore the account first.',
};

const argumentsSchema = z.object({
  positionals: z.tuple([z.enum(['grant', 'revoke']), z.string()]),
  values: z.strictObject({ project: z.string() }),
});

runScript(async () => {
  const { data } = argumentsSchema.safeParse(
    parseArgs({ options: { project: { type: 'string' } }, strict: false }),
  );
  if (!data) throw new ScriptError(USAGE);
  const [command, email] = data.positionals;
  const isAdmin = command === 'grant';

  const app = initializeApp({ projectId: data.values.project });
  const server = { db: getFirestore(app), auth: getAuth(app), now: Timestamp.now() };
  try {
    const hasChanged = await setAdminRole(server, email, isAdmin);
    const role = isAdmin ? 'admin' : 'member';
    console.log(`${email} ${hasChanged ? 'now has' : 'already had'} the ${role} role.`);
  } catch (error) {
    const message = error instanceof OperationError && REFUSAL_MESSAGES[error.details.reason];
    throw message ? new ScriptError(`${email} ${message}`) : error;
  }
});
