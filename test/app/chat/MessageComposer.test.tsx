import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { MessageComposer } from '../../../app/components/Chat/MessageComposer';
import { registerServices } from '../../../app/services/appServices';
import { queryClient } from '../../../app/services/query/queryClient';

test.each([
  ['is shown with', {}, 1],
  ['is absent without', undefined, 0],
])('the photo button %s a media store', async (_, media, expectedCount) => {
  registerServices({ media });

  render(
    <QueryClientProvider client={queryClient}>
      <MessageComposer partnerId="ben" disabled={false} />
    </QueryClientProvider>,
  );

  await screen.findByRole('button', { name: 'Send' });
  expect(screen.queryAllByRole('button', { name: 'Add a photo' })).toHaveLength(expectedCount);
});
