import type { Firestore } from 'firebase-admin/firestore';

import type { ReportEvidence } from '../../../domain/contract/admin';
import { buildMediaPrefix } from '../../../domain/media';
import type { ServerContext } from '../core/context';
import { readQuery } from '../core/firestore';
import { getIdChecks, getReports, type IdCheckDocument } from '../safety/collections';
import { processAll } from '../core/processAll';
import { iterateDocuments, updateDocuments } from '../core/queryBatches';

const EMPTY_EVIDENCE: ReportEvidence = {
  displayName: '',
  text: '',
  imageKeys: [],
  sharedPostId: null,
  requestNote: '',
};

export async function purgeIdImages({ db, media, now }: ServerContext): Promise<void> {
  if (!media) return;
  const dueChecks = getIdChecks(db).where('purgeAt', '<=', now);
  await processAll(iterateDocuments(dueChecks), async (snapshot) => {
    const check = snapshot.data();
    if (await hasOtherRetainedCheck(db, check)) {
      await Promise.all([media.remove(check.docKey), media.remove(check.selfieKey)]);
    } else {
      // The prefix also covers images that were uploaded for a submission that never arrived.
      await media.removeByPrefix(buildMediaPrefix('id', check.userId));
    }
    await snapshot.ref.update({ purgeAt: null });
  });
}

async function hasOtherRetainedCheck(db: Firestore, check: IdCheckDocument): Promise<boolean> {
  const checks = await readQuery(getIdChecks(db).where('userId', '==', check.userId));
  return checks.some(
    ({ id, status, purgeAt }) => id !== check.id && (status === 'pending' || purgeAt !== null),
  );
}

/** A closed report keeps its reason and outcome, which later reports on that member list. */
export function purgeReportEvidence({ db, now }: ServerContext): Promise<void> {
  const dueReports = getReports(db).where('purgeAt', '<=', now);
  return updateDocuments(dueReports, { evidence: EMPTY_EVIDENCE, purgeAt: null });
}
