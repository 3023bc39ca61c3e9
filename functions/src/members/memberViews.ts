import type { MemberCard, MemberSummary } from '../../../domain/contract/views';
import { computeAge, type Day } from '../../../domain/days';
import type { Member } from '../../../domain/model/user';

export function toMemberSummary({ id, profile, verification }: Member): MemberSummary {
  return {
    id,
    displayName: profile.displayName,
    photoKey: profile.photoKeys[0] ?? null,
    isVerified: verification === 'verified',
  };
}

export function toMemberCard(member: Member, today: Day): MemberCard {
  const { birthDate, homeCity } = member.profile;
  return { ...toMemberSummary(member), age: computeAge(birthDate, today), homeCity };
}
