import { LISBON } from '../trips/fixtures';
import { ANA, BEN, buildPhotoKey, CREATED_AT, POST, TRIP } from './fixtures';

const buildPage = (...items) => ({ items, nextCursor: null });
const buildRow = (fields) => ({ id: 'first', createdAt: CREATED_AT, ...fields });

const OVERLAP = { cities: [LISBON], daysTogether: 11 };
const CLEO = { id: 'cleo', displayName: 'Cleo', photoKey: null, isVerified: false };

const MATCH = {
  member: BEN,
  overlaps: [{ city: LISBON, trip: TRIP, viewerRange: TRIP, sharedRange: TRIP }],
  daysTogether: 11,
  localCity: null,
  reason: { kind: 'interests', interests: ['hiking'] },
};

const APPLICANT = {
  ...ANA,
  id: 'dara',
  email: 'dara@example.test',
  status: 'pending',
  profile: { ...ANA.profile, displayName: 'Dara', photoKeys: [buildPhotoKey('profile', 'dara')] },
  referrer: CLEO,
  createdAt: CREATED_AT,
  submittedAt: CREATED_AT,
};

const OUTPUTS = {
  startSession: { hasMedia: true, hasPush: true },
  saveProfile: null,
  getReferralSummary: { referredCount: 0 },
  listUpcomingTrips: [TRIP],
  listPastTrips: { ...buildPage(), totalCount: 0 },
  listTripMatches: [{ tripId: TRIP.id, travelerCount: 1, topTravelers: [BEN] }],
  searchMatches: { ...buildPage(MATCH), travelerCount: 1, localCount: 0, suggestions: null },
  getProfile: BEN,
  listConnections: buildPage({
    member: BEN,
    note: 'Shall we hike together?',
    nextTrip: TRIP,
    overlap: OVERLAP,
    updatedAt: CREATED_AT,
  }),
  listBlockedMembers: buildPage({ memberId: CLEO.id, member: CLEO, blockedAt: CREATED_AT }),
  listChatPartners: [{ memberId: BEN.id, member: BEN }],
  getChatPartner: { memberId: BEN.id, member: BEN, overlap: OVERLAP },
  listPosts: buildPage(POST),
  countNewPosts: { count: 0 },
  listMemberPosts: buildPage(POST),
  listSavedPosts: buildPage(POST),
  getPost: { ...POST, latestLiker: CLEO },
  listLikers: buildPage(CLEO),
  listComments: buildPage(
    buildRow({ parentId: null, author: CLEO, authorLabel: 'local', text: 'Or walk up instead.' }),
  ),
  listActivity: buildPage(
    buildRow({
      kind: 'comment',
      postId: POST.id,
      actor: CLEO,
      otherActorCount: 0,
      excerpt: 'Thanks for the tip!',
      isUnread: true,
    }),
  ),
  getPointTotals: { total: 1250, year: 40, quarter: 10, month: 0 },
  listPointEntries: buildPage(
    buildRow({ reason: 'post', amount: 10, post: { id: POST.id, excerpt: POST.text } }),
  ),
  listOwnFeedback: buildPage(
    buildRow({ kind: 'idea', text: 'A map, please.', status: 'closed', answer: 'Good idea!' }),
  ),
  getQueueCounts: { profiles: 1, idChecks: 0, reports: 0, feedback: 0 },
  listPendingProfiles: buildPage(APPLICANT),
  getMember: APPLICANT,
};

/** Returns a mock handler with a fixed output for each operation. */
export function createOperationHandlers() {
  return Object.fromEntries(
    Object.entries(OUTPUTS).map(([name, output]) => [name, jest.fn(() => output)]),
  );
}
