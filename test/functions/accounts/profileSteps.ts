import { buildProfileInput, storeMedia } from '../support/testServer';

/** Saves a valid profile with one photo and returns the input that was sent. */
export async function submitProfile(server, actor, overrides = {}) {
  const photoKeys = [storeMedia(server, 'profile', actor.id)];
  const input = buildProfileInput({ photoKeys, ...overrides });
  await actor.call('saveProfile', input);
  return input;
}
