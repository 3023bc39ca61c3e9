import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RETENTION_DAYS } from '../../../domain/limits';
import { useAccount } from '../../hooks/account/useAccount';
import { useCapabilities } from '../../hooks/account/useCapabilities';
import { Notice } from '../Common/Notice';
import { Screen } from '../Common/Screen';
import { ScrollBody } from '../Common/ScrollBody';
import { VerificationStatusCard } from './VerificationStatusCard';

type VerificationLayoutProps = { footer?: ReactNode; children?: ReactNode };

export function VerificationLayout({ footer, children }: VerificationLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { verification } = useAccount();
  const { hasMedia } = useCapabilities();

  return (
    <Screen
      title={t('verification.title')}
      subtitle={t('verification.subtitle')}
      offlineDetail={footer ? t('verification.offline') : undefined}
      onBack={() => navigation.goBack()}
      footer={footer}
    >
      <ScrollBody>
        <VerificationStatusCard status={verification} />
        {children}
        {hasMedia ? (
          <Notice
            icon="lock-closed"
            message={t('verification.privacy', { days: RETENTION_DAYS })}
          />
        ) : (
          <Notice tone="warning" message={t('verification.unavailable')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
