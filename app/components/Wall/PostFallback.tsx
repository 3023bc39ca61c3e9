import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorReason } from '../../../domain/errors';
import type { QueryState } from '../../hooks/common/queryState';
import { EmptyState } from '../Common/EmptyState';
import { QueryFallback } from '../Common/QueryFallback';
import { ScrollBody } from '../Common/ScrollBody';
import { SkeletonCards } from '../Common/SkeletonCards';

type PostFallbackProps = { query: QueryState };

/** The body of a screen whose post is loading, failed to load, or is deleted or hidden. */
export function PostFallback({ query }: PostFallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollBody>
      {hasErrorReason(query.error, 'notAvailable') ? (
        <EmptyState
          icon="eye-off-outline"
          title={t('wall.unavailable.title')}
          message={t('wall.unavailable.message')}
          action={{
            label: t('wall.browse'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Wall' }, { pop: true }),
          }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonCards count={1} />} />
      )}
    </ScrollBody>
  );
}
