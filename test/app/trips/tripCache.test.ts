import { waitFor } from '@testing-library/react-native';

import { invalidateTripQueries } from '../../../app/controllers/trips/tripCache';
import { queryClient } from '../../../app/services/query/queryClient';

afterEach(() => queryClient.clear());

test.each([
  ['listConnections', { list: 'connected' }],
  ['getChatPartner', { memberId: 'ben' }],
  ['listPosts', { category: null, city: 'mine' }],
])('a trip change invalidates %s', async (name, input) => {
  queryClient.setQueryData([name, input], {});

  invalidateTripQueries();

  await waitFor(() => expect(queryClient.getQueryState([name, input])?.isInvalidated).toBe(true));
});
