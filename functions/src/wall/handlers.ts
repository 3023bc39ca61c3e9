import type { wallContract } from '../../../domain/contract/wall';
import type { Handlers } from '../core/handlers';
import { listActivity } from './activity/listActivity';
import { markActivityRead } from './activity/writeActivity';
import { createComment } from './comments/createComment';
import { editComment } from './comments/editComment';
import { listComments } from './comments/listComments';
import { deleteComment } from './comments/removeComment';
import { listLikers } from './likes/readLikes';
import { setLiked } from './likes/setLiked';
import { getPost } from './posts/getPost';
import { countNewPosts, listMemberPosts, listPosts, listSavedPosts } from './posts/listPosts';
import { deletePost } from './posts/removePost';
import { createPost, editPost } from './posts/writePost';

export const wallHandlers: Handlers<typeof wallContract> = {
  listPosts,
  countNewPosts,
  listMemberPosts,
  listSavedPosts,
  getPost,
  createPost,
  editPost,
  deletePost,
  setLiked,
  listLikers,
  listComments,
  createComment,
  editComment,
  deleteComment,
  listActivity,
  markActivityRead,
};
