import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostView } from '../../../domain/contract/wall';
import { useOpenPost } from '../../hooks/wall/useOpenPost';
import { Card } from '../Common/Card';
import { CollapsibleText } from './CollapsibleText';
import { PhotoMosaic } from './PhotoMosaic';
import { PostActionBar } from './PostActionBar';
import { PostHeader } from './PostHeader';

type PostCardProps = { post: PostView };

/** A post in a list. It holds no state, so the list can recycle it for another post. */
export const PostCard = memo(function PostCard({ post }: PostCardProps) {
  const { t } = useTranslation();
  const openPost = useOpenPost();

  return (
    <Card role="article" aria-label={t('wall.post.label', { name: post.author.displayName })}>
      <PostHeader post={post} />
      {post.text !== '' && <CollapsibleText post={post} onPress={() => openPost(post)} />}
      <PhotoMosaic post={post} />
      <PostActionBar
        post={post}
        onComment={() => openPost(post, post.commentCount === 0 ? 'comment' : undefined)}
      />
    </Card>
  );
});
