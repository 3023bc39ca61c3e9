import type { Output, ParsedInput } from '../../../domain/contract';
import { countDaysTogether, findOverlaps } from '../../../domain/matching/overlaps';
import type { MemberContext } from '../core/context';
import { getCallerToday } from '../core/time';
import { toMemberCard } from '../members/memberViews';
import { requireVisibleMember } from '../members/visibility';
import { readVisibleTrips } from '../trips/readVisibleTrips';
import { toTripView } from '../trips/tripViews';
import { readCallerRoute } from './routes';

export async function getProfile(
  context: MemberContext,
  { memberId }: ParsedInput<'getProfile'>,
): Promise<Output<'getProfile'>> {
  const member = await requireVisibleMember(context, memberId);
  const isOwnProfile = memberId === context.caller.id;
  const [tripsByMember, route] = await Promise.all([
    readVisibleTrips(context, [member]),
    isOwnProfile ? [] : readCallerRoute(context),
  ]);

  const today = getCallerToday(context);
  const { profile } = member;
  // Fields are listed one by one so that a field added to `Profile` is private by default.
  return {
    ...toMemberCard(member, today),
    gender: profile.gender,
    bio: profile.bio,
    languages: profile.languages,
    interests: profile.interests,
    travelStyle: profile.travelStyle,
    travelCities: profile.travelCities,
    openToLocals: profile.openToLocals,
    photoKeys: profile.photoKeys,
    trips: (tripsByMember.get(memberId) ?? []).map((trip) => ({
      ...toTripView(trip),
      daysTogether: countDaysTogether(findOverlaps(route, [trip], today)),
    })),
  };
}
