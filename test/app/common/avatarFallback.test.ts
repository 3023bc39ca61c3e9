import { getInitials } from '../../../app/components/Common/avatarFallback';

test.each([
  ['hanna', 'H'],
  ['Inês da Silva', 'IS'],
  ['👩‍👩‍👧 Émile', 'É'],
  ['𠮷田 花子', '𠮷花'],
  ['🌍🌍', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
