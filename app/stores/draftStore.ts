import { omitKey } from '../utils/omitKey';
import { createMemberStore } from './createMemberStore';

export const useDraftStore = createMemberStore<{ drafts: Record<string, unknown> }>('drafts', {
  drafts: {},
});

export function saveDraft(key: string, draft: unknown): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export function deleteDraft(key: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: omitKey(drafts, key) }));
}
