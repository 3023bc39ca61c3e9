import { useTranslation } from 'react-i18next';

import { hasErrorReason } from '../../domain/errors';
import { EmptyState } from '../components/Common/EmptyState';
import { QueryFallback } from '../components/Common/QueryFallback';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { ProfilePage } from '../components/Profile/ProfilePage';
import { ProfileSkeleton } from '../components/Profile/ProfileSkeleton';
import { useOperationQuery } from '../hooks/api/useOperationQuery';
import { useRefetchOnFocus } from '../hooks/api/useRefetchOnFocus';
import type { ScreenProps } from '../navigation/types';

export function ProfileScreen({ navigation, route }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  // Always refetched, because a block or a suspension can have hidden a cached profile.
  const query = useOperationQuery(
    'getProfile',
    { memberId: route.params.memberId },
    { staleTime: 0 },
  );
  useRefetchOnFocus('getProfile');
  const closeProfile = () => navigation.goBack();

  function renderUnavailable(error: Error) {
    // A link with a malformed `memberId` is refused as `invalidInput`.
    if (!hasErrorReason(error, 'notAvailable') && !hasErrorReason(error, 'invalidInput'))
      return undefined;
    return (
      <EmptyState
        icon="person-outline"
        tone="neutral"
        title={t('profile.unavailable.title')}
        message={t('profile.unavailable.message')}
        action={{ label: t('profile.unavailable.action'), onPress: closeProfile }}
      />
    );
  }

  if (query.data) return <ProfilePage profile={query.data} onBack={closeProfile} />;

  return (
    <Screen title={t('profile.title')} onBack={closeProfile}>
      <ScrollBody>
        <QueryFallback
          query={query}
          skeleton={<ProfileSkeleton />}
          renderError={renderUnavailable}
        />
      </ScrollBody>
    </Screen>
  );
}
