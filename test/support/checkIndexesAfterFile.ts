import { deleteApp, getApps } from 'firebase-admin/app';
import { afterAll } from 'vitest';

import { assertIndexesDeclared } from './indexCoverage';

afterAll(async () => {
  const projectIds = getApps().map((app) => app.options.projectId);
  await Promise.all(getApps().map(deleteApp));
  await assertIndexesDeclared(process.env.FIRESTORE_EMULATOR_HOST, projectIds);
});
