import { useDraft } from '../common/useDraft';

interface MessageDraft {
  text: string;
  imageKey: string | null;
}

const EMPTY_DRAFT: MessageDraft = { text: '', imageKey: null };

export function useMessageDraft(partnerId: string) {
  return useDraft(`message/${partnerId}`, EMPTY_DRAFT);
}
