import type { Output, ParsedInput } from '../../../domain/contract';
import { VISITOR_WINDOW_DAYS } from '../../../domain/contract/discover';
import { addDays } from '../../../domain/days';
import { selectPage } from '../../../domain/matching/paging';
import { rankMatches } from '../../../domain/matching/rankMatches';
import { countSuggestions } from '../../../domain/matching/suggestions';
import type { Search } from '../../../domain/matching/types';
import { requireCityLabel } from '../core/cityLabels';
import type { MemberContext } from '../core/context';
import { getCallerToday } from '../core/time';
import { buildSearch } from './buildSearch';
import { decodeCandidates, readIndexPages } from './candidates';
import { readMatchCards } from './readMatchCards';
import { readCallerRoute } from './routes';

export async function searchMatches(
  context: MemberContext,
  input: ParsedInput<'searchMatches'>,
): Promise<Output<'searchMatches'>> {
  const search = await resolveSearch(context, input);
  const [indexPages, route] = await Promise.all([
    readIndexPages(context.db, search.stays),
    // The route scope shows every shared city as an overlap, so it has no "also on your route".
    input.scope.kind === 'route' ? [] : readCallerRoute(context),
  ]);

  const findMatches = (variant: Search) =>
    rankMatches(variant, decodeCandidates(indexPages, variant.stays));
  const matches = findMatches(search);
  const page = selectPage(matches, input.cursor);
  const staysElsewhere = route.filter((stay) =>
    search.stays.every(({ cityId }) => cityId !== stay.cityId),
  );
  const localCount = matches.filter((match) => match.localCityId !== null).length;
  return {
    items: await readMatchCards(context, page.items, staysElsewhere),
    nextCursor: page.nextCursor,
    travelerCount: matches.length - localCount,
    localCount,
    suggestions: matches.length === 0 ? countSuggestions(input.scope, search, findMatches) : null,
  };
}

async function resolveSearch(
  context: MemberContext,
  { scope, filters }: ParsedInput<'searchMatches'>,
): Promise<Search> {
  switch (scope.kind) {
    case 'city': {
      const { startDate, endDate } = scope;
      const stay = { cityId: requireCityLabel(scope.cityId).id, startDate, endDate };
      return buildSearch(context, [stay], filters);
    }
    case 'route':
      return buildSearch(context, await readCallerRoute(context), filters);
    case 'visitors': {
      const startDate = getCallerToday(context);
      const endDate = addDays(startDate, VISITOR_WINDOW_DAYS - 1);
      const stay = { cityId: context.caller.profile.homeCity.id, startDate, endDate };
      return buildSearch(context, [stay], { ...filters, includeLocals: false });
    }
  }
}
