import type { ParsedInput } from '../../../domain/contract';
import { finishUploads } from '../../controllers/photos/uploadController';
import { callOperation } from '../../services/apiService';
import { useAccount } from '../account/useAccount';
import { useCapabilities } from '../account/useCapabilities';
import { useAction } from '../api/useAction';
import { useDraftForm } from '../common/useDraftForm';
import { queryClient } from '../../services/query/queryClient';
import { createProfileFormSchema, toFormValues } from './profileFormSchema';
import { listSections } from './profileSections';

/** The form, draft and save action that profile setup and profile editing share. */
export function useProfileForm(draftKey: string) {
  const { profile } = useAccount();
  const { hasMedia } = useCapabilities();
  const schema = createProfileFormSchema({ requiresPhoto: hasMedia });
  const draftForm = useDraftForm(draftKey, schema, toFormValues(profile));
  const saveAction = useAction(saveProfile, { onSuccess: draftForm.clearDraft });

  return { ...draftForm, saveAction, sections: listSections({ hasMedia }) };
}

async function saveProfile(input: ParsedInput<'saveProfile'>): Promise<void> {
  await finishUploads(input.photoKeys);
  await callOperation('saveProfile', input);
  // The name, photo, interests and cities affect nearly every cached result.
  void queryClient.invalidateQueries();
}
