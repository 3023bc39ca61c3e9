import { getSavedPosts } from '../../../functions/src/wall/collections';
import { connectMembers, registerDevice, sendAction, setBlocked } from '../connections/support';
import {
  createComment,
  createMessage,
  createModerationFixture,
  createNamedMember,
  createPost,
  decideOnMember,
} from '../support/moderation';
import { CITY_IDS, patchUser } from '../support/testServer';
import { saveTrip } from '../support/trips';

/** Every name and text of the people who get hidden contains this word. */
const MARKER = 'Quill';

export const HIDDEN_STATES = {
  blockedByViewer: ({ viewer }, person) => setBlocked(viewer, person, true),
  blockingViewer: ({ viewer }, person) => setBlocked(person, viewer, true),
  pending: ({ server }, person) => patchUser(server, person.id, { status: 'pending' }),
  suspended: ({ admin }, person) => decideOnMember(admin, 'suspendMember', person),
  deleted: (_fixture, person) => person.call('deleteAccount', {}),
};

/** Relates a viewer to other people in every way, and then applies `hidePerson` to each of them. */
export async function createVisibilityFixture(hidePerson?) {
  const { server, admin, member: viewer } = await createModerationFixture();
  const profile = { homeCityId: CITY_IDS.lisbon, openToLocals: true };
  const people = await Promise.all(
    Array.from({ length: 4 }, () => createNamedMember(server, MARKER, { profile })),
  );
  const [partner, requester, addressee, blocked] = people;

  await Promise.all([
    saveTrip(viewer),
    saveTrip(partner, { notes: MARKER }),
    registerDevice(partner),
  ]);
  await connectMembers(viewer, partner);
  await sendAction(requester, 'request', viewer, MARKER);
  await sendAction(viewer, 'request', addressee);
  await setBlocked(viewer, blocked, true);
  await createMessage(server, partner, viewer, { body: MARKER });
  await createMessage(server, viewer, partner);

  const post = await createPost(partner, { text: MARKER, cityId: CITY_IDS.lisbon });
  const ownComment = await createComment(viewer, post);
  const deletableComment = await createComment(viewer, post);
  await getSavedPosts(server.db, viewer.id).doc(post.postId).set({ savedAt: server.now });
  const ownPost = await createPost(viewer);
  const comment = await createComment(partner, ownPost, { text: MARKER });
  await partner.call('setLiked', { ...ownPost, liked: true });

  const fixture = {
    server,
    admin,
    viewer,
    partner,
    requester,
    addressee,
    blocked,
    post,
    ownPost,
    comment,
    ownComment,
    deletableComment,
  };
  for (const person of people) await hidePerson?.(fixture, person);
  server.sentPushes.length = 0;
  return fixture;
}

export function mentionsHiddenPerson(output) {
  return JSON.stringify(output).includes(MARKER);
}
