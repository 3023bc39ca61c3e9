import { useTranslation } from 'react-i18next';

import type { Output } from '../../../domain/contract';
import { Card } from '../Common/Card';
import { LinkedText } from '../Common/LinkedText';
import { LikeSummary } from './LikeSummary';
import { PhotoMosaic } from './PhotoMosaic';
import { PostActionBar } from './PostActionBar';
import { PostHeader } from './PostHeader';

type PostDetailCardProps = { post: Output<'getPost'>; onComment: () => void };

export function PostDetailCard({ post, onComment }: PostDetailCardProps) {
  const { t } = useTranslation();

  return (
    <Card role="article" aria-label={t('wall.post.label', { name: post.author.displayName })}>
      <PostHeader post={post} />
      {post.text !== '' && <LinkedText text={post.text} selectable />}
      <PhotoMosaic post={post} />
      <LikeSummary post={post} />
      <PostActionBar post={post} onComment={onComment} />
    </Card>
  );
}
