import type { Match, MatchPage, MatchReason } from '../../../domain/contract/discover';
import { getLanguageName } from '../../../domain/languages';
import { i18n } from '../../locales/i18n';
import type { ActiveSearch } from './activeSearch';

/** "14 travelers, 3 locals", or "2 visitors". */
export function formatResultCount(
  { travelerCount, localCount }: Pick<MatchPage, 'travelerCount' | 'localCount'>,
  searchKind: ActiveSearch['kind'],
): string {
  if (searchKind === 'visitors')
    return i18n.t('discover.results.visitors', { count: travelerCount });

  const travelers = i18n.t('discover.results.travelers', { count: travelerCount });
  const locals = i18n.t('discover.results.locals', { count: localCount });
  if (localCount === 0) return travelers;
  if (travelerCount === 0) return locals;
  return i18n.t('discover.results.travelersAndLocals', { travelers, locals });
}

/** "6 days together", or "3 cities, 9 days together". */
export function formatTimeTogether(match: Pick<Match, 'overlaps' | 'daysTogether'>): string {
  const cityCount = new Set(match.overlaps.map(({ city }) => city.id)).size;
  const daysTogether = i18n.t('discover.card.daysTogether', { count: match.daysTogether });
  if (cityCount === 1) return daysTogether;
  return i18n.t('discover.card.citiesTogether', { cityCount, daysTogether });
}

/** Returns the key under `discover.reasons` and the terms that its sentence interpolates. */
export function getReasonMessage(reason: MatchReason) {
  switch (reason.kind) {
    case 'alsoOnRoute':
      return { key: reason.kind, terms: [reason.city.name] };
    case 'interests': {
      const terms = reason.interests.map((interest) =>
        i18n.t(`vocabulary.interests.${interest}`).toLowerCase(),
      );
      return { key: terms.length === 1 ? 'oneInterest' : 'twoInterests', terms } as const;
    }
    case 'language':
      return { key: reason.kind, terms: [getLanguageName(reason.language)] };
    case 'travelStyle': {
      const travelStyle = i18n.t(`vocabulary.tripTypes.${reason.travelStyle}`).toLowerCase();
      return { key: reason.kind, terms: [travelStyle] };
    }
    default:
      return { key: reason.kind, terms: [] };
  }
}
