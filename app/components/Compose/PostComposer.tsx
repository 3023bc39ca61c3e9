import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostView } from '../../../domain/contract/wall';
import { POST_CATEGORIES } from '../../../domain/vocabulary';
import { colors } from '../../constants/colors';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { usePostComposer } from '../../hooks/wall/usePostComposer';
import { describeFieldError } from '../../services/errorMessages';
import { showToast } from '../../services/toastService';
import { Button } from '../Common/Button';
import { ChipGroup } from '../Common/ChipGroup';
import { FieldError } from '../Common/FieldError';
import { Screen } from '../Common/Screen';
import { ScrollBody } from '../Common/ScrollBody';
import { ComposeToolbar } from './ComposeToolbar';
import { PostCityField } from './PostCityField';
import { PostPhotosField } from './PostPhotosField';
import { PostTextCounter } from './PostTextCounter';
import { PostTextField } from './PostTextField';

type PostComposerProps = { editedPost?: PostView; onClose: () => void };

export function PostComposer({ editedPost, onClose }: PostComposerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, category, city, imageKeys, hasChanges, isSubmitting, ...composer } =
    usePostComposer(editedPost, onClose);
  const { pickPhotos, isPicking } = usePhotoPicker('post', composer.appendPhotos);
  const textError = describeFieldError(form.formState.errors.text);

  function closeComposer() {
    if (hasChanges && !isSubmitting) showToast(t('compose.draftSaved'));
    onClose();
  }

  return (
    <Screen
      isForm
      title={t(editedPost ? 'compose.editTitle' : 'compose.title')}
      offlineDetail={t('compose.offline')}
      onClose={closeComposer}
      actions={
        <Button
          label={t(editedPost ? 'common.save' : 'compose.submit')}
          size="compact"
          isBusy={isSubmitting}
          disabled={isPicking}
          disabledReason={isOnline ? undefined : t('wall.offline.post')}
          onPress={composer.submitPost}
        />
      }
      footer={
        <>
          {!!textError && <FieldError message={textError} />}
          <ComposeToolbar
            photoCount={imageKeys.length}
            counter={<PostTextCounter control={form.control} />}
            isPicking={isPicking}
            disabled={isSubmitting}
            onPickPhotos={pickPhotos}
            onDiscard={hasChanges ? composer.discardDraft : undefined}
          />
        </>
      }
    >
      {/* A change made during the request would be lost when the draft is cleared. */}
      <ScrollBody style={[styles.body, isSubmitting && styles.locked]}>
        <ChipGroup
          label={t('wall.filters.category')}
          isLabelHidden
          options={POST_CATEGORIES.map((value) => ({
            value,
            label: t(`wall.categories.${value}`),
          }))}
          value={category}
          onChange={(category) => form.setValue('category', category)}
        />
        <PostCityField city={city} onChange={(city) => form.setValue('city', city)} />
        <PostTextField
          control={form.control}
          placeholder={t(`compose.prompts.${category}`)}
          readOnly={isSubmitting}
        />
        <PostPhotosField imageKeys={imageKeys} onRemove={composer.removePhoto} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { backgroundColor: colors.surface },
  locked: { pointerEvents: 'none' },
});
