import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TEXT_LIMITS } from '../../../domain/limits';
import { isBlank } from '../../../domain/text';
import { queueMessage } from '../../controllers/chat/outboxController';
import { discardPhoto } from '../../controllers/photos/uploadController';
import { useCapabilities } from '../../hooks/account/useCapabilities';
import { useMessageDraft } from '../../hooks/chat/useMessageDraft';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { MessageInput } from '../Common/MessageInput';
import { UploadThumbnail } from '../Media/UploadThumbnail';

type MessageComposerProps = { partnerId: string; disabled: boolean };

export function MessageComposer({ partnerId, disabled }: MessageComposerProps) {
  const { t } = useTranslation();
  const { hasMedia } = useCapabilities();
  const { draft, updateDraft, clearDraft } = useMessageDraft(partnerId);
  const { pickPhotos, isPicking } = usePhotoPicker('chat', ([imageKey]) =>
    replacePhoto(imageKey ?? null),
  );

  function replacePhoto(imageKey: string | null) {
    if (draft.imageKey) void discardPhoto(draft.imageKey);
    updateDraft((latestDraft) => ({ ...latestDraft, imageKey }));
  }

  function sendDraft() {
    queueMessage(partnerId, {
      body: isBlank(draft.text) ? '' : draft.text.trim(),
      imageKey: draft.imageKey,
    });
    clearDraft();
  }

  return (
    <>
      {draft.imageKey !== null && (
        <UploadThumbnail
          mediaKey={draft.imageKey}
          position={1}
          onRemove={() => replacePhoto(null)}
          style={styles.thumbnail}
        />
      )}
      <MessageInput
        value={draft.text}
        placeholder={t('chat.placeholder')}
        limit={TEXT_LIMITS.message}
        hasAttachment={draft.imageKey !== null}
        isBusy={isPicking}
        disabled={disabled}
        onChangeText={(text) => updateDraft((latestDraft) => ({ ...latestDraft, text }))}
        onAddPhoto={hasMedia ? () => pickPhotos(1) : undefined}
        onSend={sendDraft}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96 },
});
