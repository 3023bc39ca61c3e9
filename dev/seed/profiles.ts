import { setAdminRole } from '../../functions/src/admin/setAdminRole';
import { CITY_IDS } from './cityIds';
import { getSeedEmail, HANDLES, PEOPLE, type Community, type Handle } from './community';
import { patchUser } from './factories';
import { LOCALS } from './people/locals';
import type { SeedPerson } from './people/SeedPerson';
import { SCENE_NAMES } from './pictures/landscapes';
import { renderPortrait } from './pictures/portraits';

const REFERRED_BY_MAYA: Handle[] = ['hanna', 'sam'];

/** Submits every profile and takes it through referral, approval and the ID check. */
export async function seedProfiles(community: Community): Promise<void> {
  const { server, members } = community;
  const listHandles = (...states: SeedPerson['state'][]) =>
    HANDLES.filter((handle) => states.includes(PEOPLE[handle].state));

  for (const handle of REFERRED_BY_MAYA) {
    await patchUser(server, members[handle].id, { referredBy: members.maya.id });
  }
  await submitProfile(community, 'robin');
  await setAdminRole(server, getSeedEmail('robin'), true);

  // Maya is first, because a referral code counts only while its owner is approved.
  for (const [index, handle] of listHandles('approved', 'verified').entries()) {
    community.setHoursAgo(119 * 24 - index);
    await submitProfile(community, handle);
    await approveProfile(community, handle);
    if (PEOPLE[handle].state === 'verified') await verifyIdentity(community, handle);
  }
  for (const [index, handle] of listHandles('pending').entries()) {
    community.setHoursAgo(3 + index * 7);
    await submitProfile(community, handle);
  }
}

async function submitProfile(community: Community, handle: Handle): Promise<void> {
  const member = community.members[handle];
  const { age, homeCity, appearance, state, ...fields } = PEOPLE[handle];
  const personIndex = HANDLES.indexOf(handle);
  const scenes = SCENE_NAMES.filter((_, index) => (index + personIndex) % 3 === 0);
  const travelCityIds = Object.values(CITY_IDS).filter(
    (cityId, index) => (index + personIndex) % 8 === 0 && cityId !== CITY_IDS[homeCity],
  );

  await member.call('saveProfile', {
    ...fields,
    birthDate: community.getDayFromToday(-Math.round((age + 0.4) * 365.25)),
    homeCityId: CITY_IDS[homeCity],
    travelCityIds,
    openToLocals: handle in LOCALS,
    photoKeys: await Promise.all([
      renderPortrait(handle, appearance).then((jpeg) =>
        community.storeJpeg('profile', member, jpeg),
      ),
      ...scenes.map((scene) => community.storeLandscape('profile', member, scene)),
    ]),
  });
}

async function approveProfile({ members }: Community, handle: Handle): Promise<void> {
  const memberId = members[handle].id;
  const { status, revision } = await members.robin.call('getMember', { memberId });
  if (status === 'pending')
    await members.robin.call('approveProfile', { memberId, revision, note: '' });
}

async function verifyIdentity(community: Community, handle: Handle): Promise<void> {
  const member = community.members[handle];
  const admin = community.members.robin;
  const idCheckId = `id-check-${handle}`;
  const portrait = await renderPortrait(handle, PEOPLE[handle].appearance);

  await member.call('submitIdCheck', {
    idCheckId,
    docKey: await community.storeJpeg('id', member, portrait),
    selfieKey: await community.storeJpeg('id', member, portrait),
  });
  const { revision } = await admin.call('getMember', { memberId: member.id });
  await admin.call('decideIdCheck', { idCheckId, revision, decision: 'verified', note: '' });
}
