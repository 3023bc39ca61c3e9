import type { Output, ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import type { UserDocument } from '../../../domain/model/user';
import type { MemberContext } from '../core/context';
import { readPage } from '../core/paging';
import { getUsers } from '../members/collections';
import { buildSearchTerms, extractSearchWords } from '../members/searchTerms';
import { readAdminMemberViews, toAdminMemberViews } from './adminViews';

const EMAIL_QUERY_PATTERN = /^\S+@\S*$/;

export async function searchMembers(
  context: MemberContext,
  { query, cursor }: ParsedInput<'searchMembers'>,
): Promise<Output<'searchMembers'>> {
  // Firestore allows one `array-contains` filter, so the longest word selects the candidates.
  const [longestWord] = extractSearchWords(query).sort((a, b) => b.length - a.length);
  if (query !== '' && !longestWord) return { items: [], nextCursor: null };

  const users = getUsers(context.db);
  return readPage({
    query: longestWord ? users.where('searchTerms', 'array-contains', longestWord) : users,
    orderBy: 'createdAt',
    direction: 'desc',
    cursor,
    toItems: (candidates) => {
      const matches = candidates.filter((user) => matchesQuery(user, query));
      return toAdminMemberViews(context, matches);
    },
  });
}

function matchesQuery(user: UserDocument, query: string): boolean {
  if (user.status === 'deleted') return false;
  if (EMAIL_QUERY_PATTERN.test(query)) return user.email.startsWith(query.toLowerCase());
  const searchTerms = buildSearchTerms(user);
  return extractSearchWords(query).every((word) => searchTerms.includes(word));
}

export async function getMember(
  context: MemberContext,
  { memberId }: ParsedInput<'getMember'>,
): Promise<Output<'getMember'>> {
  const member = (await readAdminMemberViews(context, [memberId])).get(memberId);
  if (!member) throw new OperationError('notAvailable');
  return member;
}
