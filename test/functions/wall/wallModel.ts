/** An in-memory oracle for the wall's counts and ledgers. Each method returns whether it succeeds. */
export class WallModel {
  posts = new Map();
  entries = [];

  createPost(memberId, { postId }) {
    const post = this.posts.get(postId);
    if (post) return post.isLive && post.authorId === memberId;
    this.posts.set(postId, {
      authorId: memberId,
      isLive: true,
      likerIds: new Set(),
      comments: new Map(),
    });
    this.addEntry(memberId, 'post', 10);
    return true;
  }

  deletePost(memberId, { postId }) {
    const post = this.posts.get(postId);
    if (post?.authorId !== memberId) return false;
    if (!post.isLive) return true;
    post.isLive = false;
    const likePoints = [...post.likerIds].filter((id) => id !== memberId).length;
    this.addEntry(memberId, 'post', -10);
    if (likePoints > 0) this.addEntry(memberId, 'like_received', -likePoints);
    return true;
  }

  setLiked(memberId, { postId, liked }) {
    const post = this.posts.get(postId);
    if (!post?.isLive) return false;
    if (post.likerIds.has(memberId) === liked) return true;
    if (liked) post.likerIds.add(memberId);
    else post.likerIds.delete(memberId);
    if (memberId !== post.authorId) this.addEntry(post.authorId, 'like_received', liked ? 1 : -1);
    return true;
  }

  createComment(memberId, { postId, commentId }) {
    const post = this.posts.get(postId);
    if (!post?.isLive) return false;
    const comment = post.comments.get(commentId);
    if (comment) return comment.isLive && comment.authorId === memberId;
    post.comments.set(commentId, { authorId: memberId, isLive: true });
    this.addEntry(memberId, 'comment', 2);
    return true;
  }

  deleteComment(memberId, { postId, commentId }) {
    const comment = this.posts.get(postId)?.comments.get(commentId);
    if (comment?.authorId !== memberId) return false;
    if (comment.isLive) this.addEntry(memberId, 'comment', -2);
    comment.isLive = false;
    return true;
  }

  addEntry(memberId, reason, amount) {
    this.entries.push({ memberId, reason, amount });
  }
}

/** Newest first. */
export function getExpectedFeed(model, viewerId) {
  const livePosts = [...model.posts].filter(([, post]) => post.isLive).reverse();
  return livePosts.map(([id, post]) => ({
    id,
    likeCount: post.likerIds.size,
    isLiked: post.likerIds.has(viewerId),
    commentCount: [...post.comments.values()].filter((comment) => comment.isLive).length,
  }));
}
