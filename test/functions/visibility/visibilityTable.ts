import { randomUUID } from 'node:crypto';

import { buildCommentInput, buildPostInput } from '../../../dev/seed/wallFactories';
import { CONNECTION_LISTS } from '../../../domain/contract/connections';
import { DEFAULT_DISCOVER_FILTERS } from '../../../domain/contract/discover';
import { buildTripInput } from '../support/trips';
import { mentionsHiddenPerson } from './visibilityFixture';

/** The result shows the person while visible, and not while hidden except in `shownIn` states. */
function expectOmission(getInput = () => ({}), options = {}) {
  return { rule: 'omitted', getInput, showsPerson: mentionsHiddenPerson, shownIn: [], ...options };
}

/** The call succeeds while the person is visible, and is `notAvailable` while hidden. */
const expectUnavailable = (getInput) => ({ rule: 'unavailable', getInput });
/** The call is `notAvailable` in every state, because it targets another person's content. */
const expectOwnerOnly = (getInput) => ({ rule: 'ownerOnly', getInput });
/** The call succeeds with no result in every state, so that it reveals none. */
const expectSilence = (getInput) => ({ rule: 'silent', getInput });
/** The operation neither returns nor touches another person. */
const OWN_DATA_ONLY = [];

const selectPartner = ({ partner }) => ({ memberId: partner.id });
const buildSearch = (scope, filters = {}) => ({
  scope,
  filters: { ...DEFAULT_DISCOVER_FILTERS, ...filters },
});
const LATER_DATES = { startDate: '2027-09-01', endDate: '2027-09-02' };

export const VISIBILITY_TABLE = {
  startSession: OWN_DATA_ONLY,
  saveProfile: OWN_DATA_ONLY,
  getReferralSummary: OWN_DATA_ONLY,

  saveTrip: OWN_DATA_ONLY,
  deleteTrip: OWN_DATA_ONLY,
  listUpcomingTrips: OWN_DATA_ONLY,
  listPastTrips: OWN_DATA_ONLY,
  listTripMatches: [
    expectOmission(),
    expectOmission(undefined, { showsPerson: ([trip]) => trip.travelerCount > 0 }),
  ],
  searchMatches: [
    expectOmission(() => buildSearch({ ...buildTripInput(), kind: 'city' })),
    expectOmission(() =>
      buildSearch({ ...buildTripInput(LATER_DATES), kind: 'city' }, { includeLocals: true }),
    ),
    expectOmission(() => buildSearch({ kind: 'route' }), {
      showsPerson: ({ travelerCount }) => travelerCount > 0,
    }),
  ],
  getProfile: [expectUnavailable(selectPartner)],

  updateConnection: [
    expectUnavailable(({ addressee }) => ({ memberId: addressee.id, action: 'request' })),
  ],
  listConnections: CONNECTION_LISTS.map((list) => expectOmission(() => ({ list }))),
  setBlocked: [expectSilence(({ blocked }) => ({ memberId: blocked.id, blocked: true }))],
  listBlockedMembers: [expectOmission(undefined, { shownIn: ['blockedByViewer'] })],
  registerDevice: OWN_DATA_ONLY,

  listChatPartners: [expectOmission(({ partner }) => ({ memberIds: [partner.id] }))],
  // A chat alone shows "Deleted user".
  getChatPartner: [{ ...expectUnavailable(selectPartner), anonymousIn: 'deleted' }],

  listPosts: [expectOmission(), expectOmission(() => ({ city: 'mine' }))],
  countNewPosts: [expectOmission(() => ({ after: 0 }), { showsPerson: ({ count }) => count > 0 })],
  listMemberPosts: [expectUnavailable(selectPartner)],
  listSavedPosts: [expectOmission()],
  getPost: [expectUnavailable(({ post }) => post), expectOmission(({ ownPost }) => ownPost)],
  createPost: OWN_DATA_ONLY,
  editPost: [expectOwnerOnly(({ post }) => buildPostInput(post))],
  deletePost: [expectOwnerOnly(({ post }) => post)],
  setLiked: [expectUnavailable(({ post }) => ({ ...post, liked: true }))],
  listLikers: [expectUnavailable(({ post }) => post), expectOmission(({ ownPost }) => ownPost)],
  listComments: [expectUnavailable(({ post }) => post), expectOmission(({ ownPost }) => ownPost)],
  createComment: [
    expectUnavailable(({ post }) => buildCommentInput(post.postId)),
    expectUnavailable(({ comment }) =>
      buildCommentInput(comment.postId, { replyToId: comment.commentId }),
    ),
  ],
  editComment: [
    expectUnavailable(({ ownComment }) => ({ ...ownComment, text: 'Edited' })),
    expectOwnerOnly(({ comment }) => ({ ...comment, text: 'Edited' })),
  ],
  deleteComment: [
    expectSilence(({ deletableComment }) => deletableComment),
    expectOwnerOnly(({ comment }) => comment),
  ],
  listActivity: [expectOmission()],
  markActivityRead: OWN_DATA_ONLY,
  getPointTotals: OWN_DATA_ONLY,
  listPointEntries: [expectOmission()],

  createReport: [
    expectSilence(({ post }) => ({
      reportId: randomUUID(),
      target: post,
      reason: 'spam',
      note: '',
    })),
  ],
  submitIdCheck: OWN_DATA_ONLY,
  createFeedback: OWN_DATA_ONLY,
  listOwnFeedback: OWN_DATA_ONLY,
  exportData: [expectOmission()],
  deleteAccount: OWN_DATA_ONLY,
};
