import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { discardPhoto, finishUploads } from '../../controllers/photos/uploadController';
import { callOperation } from '../../services/apiService';
import { useAction } from '../api/useAction';
import { useDraft } from '../common/useDraft';

export const ID_CHECK_DRAFT_KEY = 'idCheck';
export const ID_PHOTO_KINDS = ['document', 'selfie'] as const;
export type IdPhotoKind = (typeof ID_PHOTO_KINDS)[number];

type PhotoKeys = Partial<Record<IdPhotoKind, string>>;

export function useIdCheckForm() {
  const { t } = useTranslation();
  const [idCheckId] = useState(() => randomUUID());
  const { draft: photoKeys, updateDraft, clearDraft } = useDraft<PhotoKeys>(ID_CHECK_DRAFT_KEY, {});
  const { document: docKey, selfie: selfieKey } = photoKeys;

  const action = useAction(async () => {
    if (!docKey || !selfieKey) return;
    await finishUploads([docKey, selfieKey]);
    await callOperation('submitIdCheck', { idCheckId, docKey, selfieKey });
    clearDraft();
  });

  function replacePhoto(kind: IdPhotoKind, key: string): void {
    const previousKey = photoKeys[kind];
    updateDraft((draft) => ({ ...draft, [kind]: key }));
    if (previousKey) void discardPhoto(previousKey);
  }

  return {
    photoKeys,
    replacePhoto,
    submitPhotos: () => action.mutate(),
    // The form is replaced when the account's listener delivers the new status.
    isSubmitting: action.isPending || action.isSuccess,
    disabledReason: docKey && selfieKey ? action.disabledReason : t('verification.incomplete'),
  };
}
