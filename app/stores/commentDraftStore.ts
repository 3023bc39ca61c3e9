import { randomUUID } from 'expo-crypto';

import { omitKey } from '../utils/omitKey';
import { createMemberStore } from './createMemberStore';

interface CommentDraft {
  /** Kept across attempts, so that a retry cannot create a second comment. */
  commentId: string;
  text: string;
  replyTo: { commentId: string; authorName: string } | null;
}

/** `drafts` is keyed by post id. */
export const useCommentDraftStore = createMemberStore<{ drafts: Record<string, CommentDraft> }>(
  'commentDrafts',
  { drafts: {} },
);

export function getCommentDraft(postId: string): CommentDraft | undefined {
  return useCommentDraftStore.getState().drafts[postId];
}

/** An emptied draft is deleted, so the next comment gets a new id. */
export function updateCommentDraft(postId: string, changes: Partial<CommentDraft>): void {
  const previous = getCommentDraft(postId) ?? { commentId: randomUUID(), text: '', replyTo: null };
  const draft = { ...previous, ...changes };
  const isEmpty = draft.text === '' && draft.replyTo === null;

  useCommentDraftStore.setState(({ drafts }) => ({
    drafts: isEmpty ? omitKey(drafts, postId) : { ...drafts, [postId]: draft },
  }));
}

/** Removes the `published` comment from the draft, and keeps any text typed since it was sent. */
export function completeCommentDraft(
  postId: string,
  published: Pick<CommentDraft, 'commentId' | 'text'>,
): void {
  const draft = getCommentDraft(postId);
  if (draft?.commentId !== published.commentId) return;

  const text = draft.text.replace(published.text, '').trimStart();
  updateCommentDraft(postId, { commentId: randomUUID(), text, replyTo: null });
}
