import { addDays } from '../../../domain/days';
import { hasErrorReason } from '../../../domain/errors';
import { toProfile } from '../../../functions/src/accounts/toProfile';
import { getDayInTimeZone } from '../../../functions/src/core/time';
import { pruneMatchIndex } from '../../../functions/src/matching/pruneMatchIndex';
import { advanceTime, buildProfileInput, createMember, patchUser } from '../support/testServer';
import { saveTrip } from '../support/trips';

/** A random step can come from a suspended member, use a forbidden audience or save a deleted trip. */
const EXPECTED_REFUSALS = ['notApproved', 'audienceUnavailable', 'notAvailable', 'tripDeleted'];

const ACTIONS = {
  saveTrip({ server, member }, { tripIndex, trip: { relativeRange, ...fields } }) {
    const range = resolveRange(server, member, relativeRange);
    return saveTrip(member, { ...fields, ...range, tripId: `${member.id}-${tripIndex}` });
  },
  deleteTrip({ member }, { tripIndex }) {
    return member.call('deleteTrip', { tripId: `${member.id}-${tripIndex}` });
  },
  editProfile({ server, member }, { profile, verification }) {
    const changes = { profile: toProfile(buildProfileInput(profile)), verification };
    return patchUser(server, member.id, changes);
  },
  async toggleSuspension({ server, member }) {
    const status = member.user.status === 'approved' ? 'suspended' : 'approved';
    member.user = await patchUser(server, member.id, { status });
  },
  async setBlocked({ member, members }, { otherIndex, blocked }) {
    const memberId = members[otherIndex].id;
    if (memberId !== member.id) await member.call('setBlocked', { memberId, blocked });
  },
  async advanceTime({ server }, { hours, prune }) {
    advanceTime(server, { hours });
    if (prune) await pruneMatchIndex(server);
  },
};

/** Converts a range relative to the member's today into dates. */
export function resolveRange(server, member, { startOffset, extraDayCount }) {
  const startDate = addDays(getDayInTimeZone(server.now, member.user.timeZone), startOffset);
  return { startDate, endDate: addDays(startDate, extraDayCount) };
}

/** Creates the scenario's members and trips, applies its steps and returns the members. */
export async function applyScenario(server, scenario) {
  const members = await Promise.all(
    scenario.members.map(async ({ trips, ...options }) => {
      const member = await createMember(server, options);
      for (const [tripIndex, trip] of trips.entries()) {
        await applyStep({ server, member }, { action: 'saveTrip', tripIndex, trip });
      }
      return member;
    }),
  );
  for (const step of scenario.steps) {
    await applyStep({ server, members, member: members[step.memberIndex] }, step);
  }
  return members;
}

async function applyStep(context, step) {
  try {
    await ACTIONS[step.action](context, step);
  } catch (error) {
    if (!EXPECTED_REFUSALS.some((reason) => hasErrorReason(error, reason))) throw error;
  }
}
