import type { ComponentProps } from 'react';

import type { PostView } from '../../../domain/contract/wall';
import { sizes } from '../../constants/layout';
import { QueryList } from '../Common/QueryList';
import { SkeletonCards } from '../Common/SkeletonCards';
import { PostCard } from './PostCard';
import { PostSheetProvider } from './PostSheetProvider';

type PostListProps = Pick<
  ComponentProps<typeof QueryList<PostView>>,
  'query' | 'items' | 'empty' | 'footer' | 'renderError' | 'onScroll' | 'ref'
>;

/** Cards are recycled within one mosaic layout, so that their image views are reused. */
const getPhotoCount = (post: PostView) => post.imageKeys.length;

export function PostList(listProps: PostListProps) {
  return (
    <PostSheetProvider>
      <QueryList
        {...listProps}
        keyExtractor={(post) => post.id}
        getItemType={getPhotoCount}
        renderItem={({ item }) => <PostCard post={item} />}
        skeleton={<SkeletonCards count={4} avatarSize={sizes.touchTarget} />}
      />
    </PostSheetProvider>
  );
}
