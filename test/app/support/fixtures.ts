import { buildTripView, LISBON, PORTO } from '../trips/fixtures';
import { createTimestamp } from './fakeFirestore';

/** Nine days before the trip of `buildTripView`. */
export const NOW = new Date(2020, 5, 1, 12).getTime();
export const CREATED_AT = NOW - 3_600_000;

export function buildPhotoKey(kind, ownerId) {
  return `${kind}/${ownerId}/00000000-0000-4000-8000-000000000000`;
}

const PROFILE = {
  displayName: 'Ana',
  birthDate: '1990-04-12',
  gender: 'female',
  bio: 'One good walk a day.',
  languages: ['en', 'pt'],
  interests: ['hiking', 'coffee'],
  travelStyle: ['solo'],
  homeCity: PORTO,
  travelCities: [LISBON],
  openToLocals: true,
  photoKeys: [buildPhotoKey('profile', 'ana')],
};

export const ANA = {
  id: 'ana',
  email: 'ana@example.test',
  role: 'member',
  status: 'approved',
  profile: PROFILE,
  verification: 'none',
  referralCode: 'WAY-ABC234',
  referredBy: null,
  rejectReason: null,
  timeZone: 'Europe/Lisbon',
  revision: 1,
};

export const TRIP = buildTripView({ seekingCompanions: true, notes: 'Sintra on the weekend.' });

export const BEN = {
  ...PROFILE,
  id: 'ben',
  displayName: 'Ben',
  age: 31,
  gender: 'male',
  bio: 'Always looking for the next bakery.',
  isVerified: true,
  photoKey: buildPhotoKey('profile', 'ben'),
  photoKeys: [buildPhotoKey('profile', 'ben')],
  trips: [{ ...TRIP, daysTogether: 11 }],
};

export const POST = {
  id: 'tram-tip',
  author: BEN,
  category: 'tip',
  text: 'Take tram 28 before nine.',
  imageKeys: [buildPhotoKey('post', 'ben')],
  city: LISBON,
  likeCount: 1,
  commentCount: 1,
  isLiked: false,
  isEdited: false,
  createdAt: CREATED_AT,
};

export const MESSAGE_BODY = 'Coffee on Thursday?';

/** Returns the Firestore documents, by path, of `account` connected to Ben. */
export function buildDocuments(account) {
  const time = createTimestamp(CREATED_AT);
  const memberIds = ['ana', 'ben'];
  return {
    [`users/${account.id}`]: account,
    'connections/ana_ben': {
      memberIds,
      requesterId: 'ana',
      addresseeId: 'ben',
      state: 'connected',
      cooldownEnds: {},
      updatedAt: time,
    },
    'conversations/ana_ben': {
      memberIds,
      state: 'open',
      lastMessage: { id: 'first', senderId: 'ben', kind: 'text', excerpt: MESSAGE_BODY },
      lastMessageAt: time,
    },
    'conversations/ana_ben/messages/first': {
      senderId: 'ben',
      body: MESSAGE_BODY,
      imageKey: null,
      postId: POST.id,
      sentAt: time,
    },
  };
}
