import { computeMatchScore } from '../../../domain/matching/ranking';

/*
 * The oracle for Discover. It reads `users`, `trips` and `blocks` whole and compares sets of days.
 * It shares only the scoring function with the implementation.
 */

const MS_PER_DAY = 86_400_000;

/** Returns the expected `{ memberId, daysTogether, isLocal }` rows, best first. */
export async function scanMatches({ db, now }, viewerId, { scope, filters }) {
  const [users, trips, blocks] = await Promise.all(
    ['users', 'trips', 'blocks'].map((name) => readCollection(db, name)),
  );
  const viewer = users.find((user) => user.id === viewerId);
  const today = now.toDate().toLocaleDateString('sv', { timeZone: viewer.timeZone });
  const stays = listStays(scope, viewer, trips, today);
  const includeLocals = filters.includeLocals && scope.kind !== 'visitors';
  const search = { viewer, today, stays, filters: { ...filters, includeLocals } };

  const hiddenIds = blocks
    .map((block) => [block.blockerId, block.blockedId])
    .filter((pair) => pair.includes(viewerId))
    .flat();
  return users
    .filter(({ id, status }) => status === 'approved' && id !== viewerId && !hiddenIds.includes(id))
    .filter((user) => passesProfileFilters(search, user))
    .map((user) => buildRow(search, user, trips))
    .filter((row) => row.daysTogether > 0 || row.isLocal)
    .sort((first, second) => second.score - first.score)
    .map(({ memberId, daysTogether, isLocal }) => ({ memberId, daysTogether, isLocal }));
}

/** Documents arrive in id order, which the stable sort keeps as the tie-break. */
async function readCollection(db, name) {
  const { docs } = await db.collection(name).get();
  return docs.map((document) => document.data());
}

function listStays(scope, viewer, trips, today) {
  if (scope.kind === 'city') return [scope];
  if (scope.kind === 'route') {
    return trips.filter((trip) => trip.userId === viewer.id && trip.endDate >= today);
  }
  return [{ cityId: viewer.profile.homeCity.id, startDate: today, endDate: shiftDay(today, 29) }];
}

function passesProfileFilters({ filters, today }, { profile, verification }) {
  const toInteger = (day) => Number(day.replaceAll('-', ''));
  const age = Math.floor((toInteger(today) - toInteger(profile.birthDate)) / 10_000);
  return (
    filters.minAge <= age &&
    age <= filters.maxAge &&
    (!filters.verifiedOnly || verification === 'verified') &&
    matchesSelection(filters.genders, [profile.gender]) &&
    matchesSelection(filters.interests, profile.interests) &&
    matchesSelection(filters.languages, profile.languages)
  );
}

function buildRow({ viewer, today, stays, filters }, { id, profile, verification }, trips) {
  const listSharedDays = (trip) =>
    listDays(trip).filter(
      (day) =>
        day >= today &&
        stays.some((stay) => stay.cityId === trip.cityId && listDays(stay).includes(day)),
    );
  const sharedTrips = trips
    .filter((trip) => trip.userId === id && canSeeTrip(viewer, profile, trip))
    .filter((trip) => trip.seekingCompanions || !filters.seekingCompanionsOnly)
    .filter((trip) => matchesSelection(filters.travelStyles, [trip.type, ...profile.travelStyle]))
    .filter((trip) => listSharedDays(trip).length > 0);
  const daysTogether = new Set(sharedTrips.flatMap(listSharedDays)).size;

  const isLocal =
    daysTogether === 0 &&
    filters.includeLocals &&
    profile.openToLocals &&
    stays.some((stay) => stay.cityId === profile.homeCity.id) &&
    matchesSelection(filters.travelStyles, profile.travelStyle);

  const listShared = (key) => profile[key].filter((value) => viewer.profile[key].includes(value));
  const score = computeMatchScore({
    daysTogether,
    seekingCompanions: sharedTrips.some((trip) => trip.seekingCompanions),
    isVerified: verification === 'verified',
    sharedTraits: {
      interests: listShared('interests'),
      languages: listShared('languages'),
      travelStyle: listShared('travelStyle'),
    },
  });
  return { memberId: id, daysTogether, isLocal, score };
}

function canSeeTrip(viewer, authorProfile, { audience }) {
  if (audience === 'everyone') return true;
  if (viewer.verification !== 'verified') return false;
  if (audience === 'verified') return true;
  return authorProfile.gender !== 'undisclosed' && authorProfile.gender === viewer.profile.gender;
}

function matchesSelection(selection, values) {
  return selection.length === 0 || selection.some((value) => values.includes(value));
}

function listDays({ startDate, endDate }) {
  const days = [];
  for (let day = startDate; day <= endDate; day = shiftDay(day, 1)) days.push(day);
  return days;
}

function shiftDay(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}
