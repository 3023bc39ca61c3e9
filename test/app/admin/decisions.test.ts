import { listReportDecisions } from '../../../app/controllers/admin/decisions';

jest.mock('../../../app/services/apiService', () => ({ callOperation: jest.fn() }));

const POST_REPORT = {
  targetType: 'post',
  contentState: 'unchanged',
  reportedMember: { status: 'approved' },
};

test.each([
  [{}, ['dismissReport', 'removeContent', 'suspendMember']],
  [{ targetType: 'user' }, ['dismissReport', 'removeProfileContent', 'suspendMember']],
  [{ contentState: 'deletedByAuthor' }, ['dismissReport', 'upholdReport', 'suspendMember']],
  [{ reportedMember: { status: 'suspended' } }, ['dismissReport', 'removeContent']],
  [{ reportedMember: null }, ['dismissReport', 'suspendDeletedMember']],
])('a report with %j offers %j', (overrides, expectedKinds) => {
  const decisions = listReportDecisions({ ...POST_REPORT, ...overrides });

  expect(decisions.map(({ kind }) => kind)).toEqual(expectedKinds);
});
