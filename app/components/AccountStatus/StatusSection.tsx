import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/account/useAccount';
import { playHaptic } from '../../services/hapticsService';
import { dismissApprovalNotice } from '../../stores/accountStore';
import { Button } from '../Common/Button';
import { Notice } from '../Common/Notice';
import { ReviewTimeline } from './ReviewTimeline';
import { StatusPanel } from './StatusPanel';

export function StatusSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, rejectReason } = useAccount();
  const openEditor = () => navigation.navigate('EditProfile');
  const openSupport = () => navigation.navigate('Feedback');

  useEffect(() => {
    if (status === 'approved') playHaptic('success');
  }, [status]);

  return (
    <>
      {status === 'pending' && (
        <StatusPanel status={status}>
          <ReviewTimeline isApproved={false} />
          <Button label={t('accountStatus.editProfile')} onPress={openEditor} />
        </StatusPanel>
      )}
      {status === 'rejected' && (
        <StatusPanel status={status}>
          <Notice tone="danger" title={t('accountStatus.reason')} message={rejectReason ?? ''} />
          <Button label={t('accountStatus.editProfile')} onPress={openEditor} />
        </StatusPanel>
      )}
      {status === 'suspended' && (
        <StatusPanel status={status}>
          <Button label={t('accountStatus.menu.support')} onPress={openSupport} />
        </StatusPanel>
      )}
      {status === 'approved' && (
        <StatusPanel status={status}>
          <ReviewTimeline isApproved />
          <Button
            tone="success"
            icon="compass"
            label={t('accountStatus.openDiscover')}
            onPress={dismissApprovalNotice}
          />
        </StatusPanel>
      )}
    </>
  );
}
