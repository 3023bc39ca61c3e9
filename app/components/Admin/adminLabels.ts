import type { AdminMemberView } from '../../../domain/contract/admin';
import type { EpochMs, MemberSummary } from '../../../domain/contract/views';
import { computeAge } from '../../../domain/days';
import { getLanguageName } from '../../../domain/languages';
import type { Profile } from '../../../domain/model/user';
import { i18n } from '../../locales/i18n';
import { formatClockTime, formatDay, formatDayLabel, getToday } from '../../utils/formatDates';
import type { Fact } from './FactList';

export function getMemberName(member: AdminMemberView | null): string {
  return member?.profile?.displayName ?? member?.email ?? i18n.t('admin.log.deletedMember');
}

export function toMemberSummary(member: AdminMemberView): MemberSummary {
  return {
    id: member.id,
    displayName: getMemberName(member),
    photoKey: member.profile?.photoKeys[0] ?? null,
    isVerified: member.verification === 'verified',
  };
}

export function formatTimestamp(time: EpochMs): string {
  return i18n.t('admin.timestamp', { day: formatDayLabel(time), time: formatClockTime(time) });
}

/** The fields that an admin compares with an ID. */
export function listIdentityFacts({ displayName, birthDate, gender }: Profile): Fact[] {
  const birth = { date: formatDay(birthDate), age: computeAge(birthDate, getToday()) };
  return [
    { label: i18n.t('admin.facts.name'), value: displayName },
    { label: i18n.t('admin.facts.born'), value: i18n.t('admin.facts.birthDateWithAge', birth) },
    { label: i18n.t('admin.facts.gender'), value: i18n.t(`vocabulary.genders.${gender}`) },
  ];
}

export function listTravelFacts(profile: Profile): Fact[] {
  const homeKey = profile.openToLocals ? 'admin.facts.cityOfLocal' : 'trips.cityWithCountry';
  const languages = profile.languages.map(getLanguageName);
  const styles = profile.travelStyle.map((style) => i18n.t(`vocabulary.tripTypes.${style}`));
  const cities = profile.travelCities.map((city) => city.name);
  const interests = profile.interests.map((name) => i18n.t(`vocabulary.interests.${name}`));
  return [
    { label: i18n.t('admin.facts.home'), value: i18n.t(homeKey, { ...profile.homeCity }) },
    { label: i18n.t('admin.facts.languages'), value: languages.join(', ') },
    { label: i18n.t('admin.facts.travelStyle'), value: styles.join(', ') },
    { label: i18n.t('admin.facts.travelCities'), value: cities.join(', ') },
    { label: i18n.t('admin.facts.interests'), value: interests.join(', ') },
  ];
}
