import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { CityLabel } from '../../../domain/cities/types';
import { postSchema, type PostView } from '../../../domain/contract/wall';
import { isBlank } from '../../../domain/text';
import { discardPhoto } from '../../controllers/photos/uploadController';
import { findFeedPost } from '../../controllers/wall/postCache';
import { hasSameContent, type PostContent } from '../../controllers/wall/postController';
import { useFeedStore } from '../../stores/feedStore';
import { useDraftForm } from '../common/useDraftForm';

const postFormSchema = postSchema.safeExtend({ city: z.custom<CityLabel | null>() });

export type PostFormControl = ReturnType<typeof usePostDraft>['form']['control'];

/** The form of a new post, or of the changes to `editedPost`. Its values persist as a draft. */
export function usePostDraft(editedPost?: PostView) {
  const [initialValues] = useState(() => buildInitialValues(editedPost));
  const draftKey = `post:${editedPost?.id ?? 'new'}`;
  const { form, clearDraft } = useDraftForm(draftKey, postFormSchema, initialValues);
  const { control } = form;
  // `text` is not watched here, so that a keystroke does not render the whole composer.
  const [category, imageKeys, city] = useWatch({
    control,
    name: ['category', 'imageKeys', 'city'],
  });
  const hasChanges = useWatch({
    control,
    compute: (content: PostContent) => isDraftChanged(content, editedPost),
  });

  function setImageKeys(keys: string[]) {
    form.setValue('imageKeys', keys);
    // A post needs text or a photo, and that error is reported on `text`.
    form.clearErrors('text');
  }

  function removePhoto(key: string) {
    setImageKeys(imageKeys.filter((imageKey) => imageKey !== key));
    void discardPhoto(key);
  }

  function discardDraft() {
    for (const key of imageKeys) void discardPhoto(key);
    form.reset(buildInitialValues(editedPost));
    clearDraft();
  }

  // After a lost response a draft can outlive its publication. Reusing its id would edit that post.
  const discardPublishedDraft = useEffectEvent(() => {
    const draft = form.getValues();
    const publishedPost = findFeedPost(draft.postId);
    if (!editedPost && publishedPost && hasSameContent(publishedPost, draft)) discardDraft();
  });
  useEffect(() => discardPublishedDraft(), []);

  return {
    form,
    category,
    imageKeys,
    city,
    hasChanges,
    appendPhotos: (keys: string[]) => setImageKeys([...form.getValues('imageKeys'), ...keys]),
    removePhoto,
    discardDraft,
    clearDraft,
  };
}

function isDraftChanged(content: PostContent, editedPost?: PostView): boolean {
  if (editedPost) return !hasSameContent(editedPost, content);
  return !isBlank(content.text) || content.imageKeys.length > 0;
}

/** A new post starts with the category and the city that the feed is filtered by. */
function buildInitialValues(editedPost?: PostView): PostContent & { postId: string } {
  if (editedPost) {
    const { id, category, text, imageKeys, city } = editedPost;
    return { postId: id, category, text, imageKeys, city };
  }
  const { category, city } = useFeedStore.getState().selection;
  return {
    postId: randomUUID(),
    category: category ?? 'question',
    text: '',
    imageKeys: [],
    city: city === 'mine' ? null : city,
  };
}
