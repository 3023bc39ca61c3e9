import type { ReportEvidence } from '../../../domain/contract/admin';
import type { ServerContext } from '../core/context';
import { getIdChecks, getReports } from '../safety/collections';
import { iterateDocuments, processAll } from './tasks';

const EMPTY_EVIDENCE: ReportEvidence = {
  displayName: '',
  text: '',
  imageKeys: [],
  requestNote: '',
};

export async function purgeIdImages({ db, media, now }: ServerContext): Promise<void> {
  if (!media) return;
  const dueChecks = getIdChecks(db).where('purgeAt', '<=', now);
  await processAll(iterateDocuments(dueChecks), async (snapshot) => {
    const { docKey, selfieKey } = snapshot.data();
    await Promise.all([media.remove(docKey), media.remove(selfieKey)]);
    await snapshot.ref.update({ purgeAt: null });
  });
}

/** A closed report keeps its reason and outcome, which later reports on that member list. */
export function purgeReportEvidence({ db, now }: ServerContext): Promise<void> {
  const dueReports = getReports(db).where('purgeAt', '<=', now);
  return processAll(iterateDocuments(dueReports), ({ ref }) =>
    ref.update({ evidence: EMPTY_EVIDENCE, purgeAt: null }),
  );
}
