import { DEFAULT_DISCOVER_FILTERS } from '../../domain/contract/discover';
import { addDaysToTimestamp } from '../../functions/src/core/time';
import { getSavedPosts } from '../../functions/src/wall/collections';
import { createActor } from '../seed/actors';
import {
  addComment,
  addConnection,
  addLike,
  addPost,
  addTrip,
  buildSampleFeedback,
  buildSampleTrip,
  type SampleContext,
} from './arrange';
import type { Samples } from './Samples';

/** Gives `other` a trip that overlaps the caller's one sample trip. */
async function addOverlappingTrips({ server, caller, other }: SampleContext) {
  await caller.call('saveTrip', { ...buildSampleTrip(server), tripId: `trip-${caller.id}` });
  return addTrip(server, other);
}

export const MEMBER_READ_SAMPLES = {
  getReferralSummary: () => ({}),
  exportData: () => ({}),
  listOwnFeedback: async ({ caller }) => {
    await caller.call('createFeedback', buildSampleFeedback());
    return { cursor: null };
  },

  listUpcomingTrips: async (context) => {
    await addOverlappingTrips(context);
    return {};
  },
  listTripMatches: async (context) => {
    await addOverlappingTrips(context);
    return {};
  },
  listPastTrips: async ({ server, caller }) => {
    const pastServer = { ...server, now: addDaysToTimestamp(server.now, -60) };
    await addTrip(pastServer, createActor(pastServer, caller.id));
    return { cursor: null };
  },
  searchMatches: async (context) => {
    const { cityId, startDate, endDate } = await addOverlappingTrips(context);
    return {
      scope: { kind: 'city', cityId, startDate, endDate },
      filters: DEFAULT_DISCOVER_FILTERS,
      cursor: null,
    };
  },
  getProfile: async (context) => {
    await addOverlappingTrips(context);
    return { memberId: context.other.id };
  },

  listConnections: async ({ caller, other }) => {
    await addConnection(other, caller);
    return { list: 'connected', cursor: null };
  },
  listBlockedMembers: async ({ caller, other }) => {
    await caller.call('setBlocked', { memberId: other.id, blocked: true });
    return { cursor: null };
  },
  listChatPartners: async ({ caller, other }) => {
    await addConnection(other, caller);
    const { items } = await caller.call('listConnections', { list: 'connected' });
    return { memberIds: items.map(({ member }) => member.id) };
  },
  getChatPartner: async ({ caller, other }) => {
    await addConnection(other, caller);
    return { memberId: other.id };
  },

  listPosts: async ({ other }) => {
    await addPost(other);
    return { category: 'tip', city: null, cursor: null };
  },
  countNewPosts: async ({ other }) => {
    await addPost(other);
    return { category: 'tip', city: null, after: 0 };
  },
  listMemberPosts: async ({ other }) => {
    await addPost(other);
    return { memberId: other.id, cursor: null };
  },
  listSavedPosts: async ({ server, caller, other }) => {
    const { postId } = await addPost(other);
    await getSavedPosts(server.db, caller.id).doc(postId).set({ savedAt: server.now });
    return { cursor: null };
  },
  getPost: ({ caller, other }) => addLike(other, caller),
  listLikers: async ({ caller, other }) => ({ ...(await addLike(other, caller)), cursor: null }),
  listComments: async ({ caller, other }) => {
    const { postId } = await addComment(other, caller);
    return { postId, cursor: null };
  },
  listActivity: async ({ caller, other }) => {
    await addComment(other, caller);
    return { cursor: null };
  },

  getPointTotals: () => ({}),
  listPointEntries: async ({ caller, other }) => {
    await addComment(caller, other);
    return { cursor: null };
  },
} satisfies Partial<Samples>;
