import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Common/Button';
import { EmptyState } from '../components/Common/EmptyState';
import { QueryList } from '../components/Common/QueryList';
import { Screen } from '../components/Common/Screen';
import { SkeletonCards } from '../components/Common/SkeletonCards';
import { FeedbackSheet } from '../components/Feedback/FeedbackSheet';
import { OwnFeedbackCard } from '../components/Feedback/OwnFeedbackCard';
import { usePagedQuery } from '../hooks/api/usePagedQuery';
import type { ScreenProps } from '../navigation/types';

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  const { t } = useTranslation();
  const { query, items } = usePagedQuery('listOwnFeedback', {});
  const [isWriting, setIsWriting] = useState(false);

  return (
    <Screen
      title={t('feedback.title')}
      subtitle={t('feedback.subtitle')}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          icon="create-outline"
          label={t('feedback.write')}
          onPress={() => setIsWriting(true)}
        />
      }
    >
      <QueryList
        query={query}
        items={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OwnFeedbackCard feedback={item} />}
        skeleton={<SkeletonCards />}
        empty={
          <EmptyState
            icon="help-buoy-outline"
            title={t('feedback.empty.title')}
            message={t('feedback.empty.message')}
          />
        }
      />
      <FeedbackSheet isOpen={isWriting} onClose={() => setIsWriting(false)} />
    </Screen>
  );
}
