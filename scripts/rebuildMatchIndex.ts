import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { rebuildMatchIndex } from '../functions/src/matching/rebuildMatchIndex';
import { runScript } from './stack/lifecycle';
import { ScriptError } from './stack/ScriptError';

const USAGE = 'Usage: npm run rebuild-match-index -- --project <project id>';

runScript(async () => {
  const { project } = parseArgs({ options: { project: { type: 'string' } }, strict: false }).values;
  if (typeof project !== 'string') throw new ScriptError(USAGE);

  const db = getFirestore(initializeApp({ projectId: project }));
  const { userCount, skippedPageIds } = await rebuildMatchIndex({ db, now: Timestamp.now() });
  console.log(`Rebuilt the match index entries of ${userCount} users.`);
  if (skippedPageIds.length > 0) {
    throw new ScriptError(
      `Concurrent writes prevented the cleanup of pages ${skippedPageIds.join(', ')}. Run it again.`,
    );
  }
});
