import { deleteDraft, saveDraft, useDraftStore } from '../../stores/draftStore';

/** State that survives closing the screen, a restart and an expired sign-in. It must be JSON. */
export function useDraft<Draft>(key: string, emptyDraft: Draft) {
  const storedDraft = useDraftStore((state) => state.drafts[key]) as Draft | undefined;

  return {
    draft: storedDraft ?? emptyDraft,
    setDraft: (draft: Draft) => saveDraft(key, draft),
    /** Reads the latest draft, so it is safe after an `await`. */
    updateDraft: (applyChange: (draft: Draft) => Draft) => {
      const latestDraft = useDraftStore.getState().drafts[key] as Draft | undefined;
      saveDraft(key, applyChange(latestDraft ?? emptyDraft));
    },
    clearDraft: () => deleteDraft(key),
  };
}
