import { randomUUID } from 'node:crypto';

import { buildProfileInput } from '../seed/factories';
import {
  addComment,
  addLike,
  addPost,
  addTrip,
  buildSampleFeedback,
  buildSampleIdCheck,
  buildSampleKey,
  buildSamplePost,
  buildSampleReport,
  buildSampleTrip,
} from './arrange';
import type { Samples } from './Samples';

export const MEMBER_WRITE_SAMPLES = {
  startSession: () => ({ timeZone: 'Europe/Lisbon' }),
  saveProfile: ({ caller }) =>
    buildProfileInput({ interests: ['museums'], photoKeys: [buildSampleKey('profile', caller)] }),

  saveTrip: ({ server }) => buildSampleTrip(server),
  deleteTrip: async ({ server, caller }) => ({ tripId: (await addTrip(server, caller)).tripId }),

  updateConnection: ({ other }) => ({ memberId: other.id, action: 'request', note: 'Coffee?' }),
  setBlocked: ({ other }) => ({ memberId: other.id, blocked: true }),
  registerDevice: () => ({ token: randomUUID(), platform: 'ios' }),

  createPost: ({ caller }) => buildSamplePost(caller),
  editPost: async ({ caller }) => ({ ...buildSamplePost(caller), ...(await addPost(caller)) }),
  deletePost: ({ caller, other }) => addLike(other, caller),
  setLiked: async ({ other }) => ({ ...(await addPost(other)), liked: true }),
  createComment: async ({ other }) => {
    const { postId, commentId: replyToId } = await addComment(other, other);
    return { postId, commentId: randomUUID(), replyToId, text: 'Good to know.' };
  },
  editComment: async ({ caller, other }) => ({
    ...(await addComment(caller, other)),
    text: 'Thanks!',
  }),
  deleteComment: ({ caller, other }) => addComment(caller, other),
  markActivityRead: async ({ caller, other }) => {
    await addComment(other, caller);
    return {};
  },

  createReport: ({ other }) => buildSampleReport(other.id),
  submitIdCheck: ({ caller }) => buildSampleIdCheck(caller),
  createFeedback: buildSampleFeedback,
  deleteAccount: () => ({}),
} satisfies Partial<Samples>;
