import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { deleteDraft, saveDraft, useDraftStore } from '../../stores/draftStore';

/** A validated form whose values are kept as the draft `key` until `clearDraft` is called. */
export function useDraftForm<Values extends FieldValues, Parsed extends FieldValues>(
  key: string,
  schema: z.ZodType<Parsed, Values>,
  initialValues: DefaultValues<Values>,
) {
  const [defaultValues] = useState(() =>
    Object.assign({}, initialValues, useDraftStore.getState().drafts[key]),
  );
  const form = useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const hasDraft = useDraftStore((state) => key in state.drafts);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          // `name` is undefined for a reset, which is not an edit.
          if (name) saveDraft(key, values);
        },
      }),
    [subscribe, key],
  );

  return { form, hasDraft, clearDraft: () => deleteDraft(key) };
}
