import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import type { Output } from '../../../domain/contract';
import type { MemberSummary } from '../../../domain/contract/views';
import type { CommentView } from '../../../domain/contract/wall';
import { spacing } from '../../constants/layout';
import { useSheetSubject } from '../../hooks/common/useSheetSubject';
import { useComments } from '../../hooks/wall/useComments';
import { useScrollToComment } from '../../hooks/wall/useScrollToComment';
import { updateCommentDraft } from '../../stores/commentDraftStore';
import { AppText } from '../Common/AppText';
import { QueryList } from '../Common/QueryList';
import { SectionHeading } from '../Common/SectionHeading';
import { SkeletonRows } from '../Common/SkeletonRows';
import { PostDetailCard } from '../Wall/PostDetailCard';
import { CommentComposer } from './CommentComposer';
import { CommentMenuSheet } from './CommentMenuSheet';
import { CommentPlaceholder } from './CommentPlaceholder';
import { CommentRow } from './CommentRow';

type PostThreadSectionProps = { post: Output<'getPost'>; shouldFocusInput: boolean };

/** A post above its live comments, with the comment input pinned below. */
export function PostThreadSection({ post, shouldFocusInput }: PostThreadSectionProps) {
  const { t } = useTranslation();
  const { query, comments } = useComments(post.id);
  const { listRef, scrollToComment } = useScrollToComment(query, comments);
  const menu = useSheetSubject<CommentView>();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (shouldFocusInput) inputRef.current?.focus();
  }, [shouldFocusInput]);

  function startReply(commentId: string, author: MemberSummary) {
    updateCommentDraft(post.id, { replyTo: { commentId, authorName: author.displayName } });
    inputRef.current?.focus();
  }

  function renderComment(comment: CommentView) {
    const { author } = comment;
    if (!author) return <CommentPlaceholder />;
    return (
      <CommentRow
        comment={comment}
        author={author}
        onReply={() => startReply(comment.id, author)}
        onOpenMenu={() => menu.openSheet(comment)}
      />
    );
  }

  return (
    <>
      <QueryList
        ref={listRef}
        query={query}
        items={comments}
        gap={0}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => renderComment(item)}
        header={
          <>
            <PostDetailCard post={post} onComment={() => inputRef.current?.focus()} />
            <SectionHeading
              icon="chatbubbles-outline"
              title={t('comments.heading', { count: post.commentCount })}
              style={styles.heading}
            />
          </>
        }
        skeleton={<SkeletonRows count={2} />}
        empty={
          <AppText color="hint">
            {t(post.category === 'question' ? 'comments.emptyQuestion' : 'comments.empty')}
          </AppText>
        }
      />
      <CommentComposer postId={post.id} inputRef={inputRef} onSent={scrollToComment} />
      {menu.subject && (
        <CommentMenuSheet {...menu.sheetProps} postId={post.id} comment={menu.subject} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
