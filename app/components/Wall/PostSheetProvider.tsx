import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostView } from '../../../domain/contract/wall';
import { cachePostDetail } from '../../controllers/wall/postCache';
import { PostSheetContext, type PostSheetRequest } from '../../hooks/wall/useOpenPostSheet';
import { MediaViewer } from '../Media/MediaViewer';
import { ContentMenuSheet } from './ContentMenuSheet';
import { SharePostSheet } from './SharePostSheet';

type PostSheetProviderProps = {
  /** Called after the member deletes a post or blocks its author. */
  onPostRemoved?: () => void;
  children: ReactNode;
};

/** Renders one set of sheets for all the post cards in `children`. */
export function PostSheetProvider({ onPostRemoved, children }: PostSheetProviderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // `request` outlives `isOpen`, so that a sheet keeps its content while it animates out.
  const [request, setRequest] = useState<PostSheetRequest | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  // A stable context value keeps the cards from rendering when a sheet opens.
  const openPostSheet = useCallback((nextRequest: PostSheetRequest) => {
    setRequest(nextRequest);
    setIsOpen(true);
  }, []);

  function getSheetProps(kind: PostSheetRequest['kind']) {
    return { isOpen: isOpen && request?.kind === kind, onClose: () => setIsOpen(false) };
  }

  function openEditor(post: PostView) {
    cachePostDetail(post);
    navigation.navigate('Compose', { postId: post.id });
  }

  return (
    <PostSheetContext value={openPostSheet}>
      {children}
      {request && (
        <>
          <ContentMenuSheet
            {...getSheetProps('menu')}
            target={{ type: 'post', postId: request.post.id }}
            author={request.post.author}
            onEdit={() => openEditor(request.post)}
            onRemoved={onPostRemoved}
          />
          <SharePostSheet {...getSheetProps('share')} postId={request.post.id} />
          <MediaViewer
            {...getSheetProps('photos')}
            mediaKeys={request.post.imageKeys}
            getLabel={(index) =>
              t('photos.photoOfTotal', {
                position: index + 1,
                total: request.post.imageKeys.length,
              })
            }
            initialIndex={request.photoIndex}
          />
        </>
      )}
    </PostSheetContext>
  );
}
