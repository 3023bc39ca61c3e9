import { useTranslation } from 'react-i18next';

import { hasErrorReason } from '../../domain/errors';
import { MemberAccountCard } from '../components/Admin/MemberAccountCard';
import { MemberActionsSection } from '../components/Admin/MemberActionsSection';
import { MemberLinkRow } from '../components/Admin/MemberLinkRow';
import { ProfileEvidence } from '../components/Admin/ProfileEvidence';
import { AppText } from '../components/Common/AppText';
import { Card } from '../components/Common/Card';
import { EmptyState } from '../components/Common/EmptyState';
import { QueryView } from '../components/Common/QueryView';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { SectionHeading } from '../components/Common/SectionHeading';
import { SkeletonCards } from '../components/Common/SkeletonCards';
import { useOperationQuery } from '../hooks/api/useOperationQuery';
import type { ScreenProps } from '../navigation/types';

export function AdminMemberScreen({ navigation, route }: ScreenProps<'AdminMember'>) {
  const { t } = useTranslation();
  const query = useOperationQuery(
    'getMember',
    { memberId: route.params.memberId },
    { staleTime: 0 },
  );

  const missingState = (
    <EmptyState
      icon="person-remove"
      tone="neutral"
      title={t('admin.member.missing.title')}
      message={t('admin.member.missing.message')}
    />
  );

  return (
    <Screen title={t('admin.member.title')} onBack={() => navigation.goBack()}>
      <QueryView
        query={query}
        skeleton={<SkeletonCards count={2} />}
        renderError={(error) => (hasErrorReason(error, 'notAvailable') ? missingState : null)}
      >
        {(member) => (
          <ScrollBody>
            <MemberAccountCard member={member} />
            <MemberActionsSection member={member} />
            <SectionHeading icon="gift-outline" title={t('admin.member.referrer')} />
            <Card>
              {member.referrer ? (
                <MemberLinkRow member={member.referrer} />
              ) : (
                <AppText color="hint">{t('admin.member.noReferrer')}</AppText>
              )}
            </Card>
            {member.profile && (
              <>
                <SectionHeading icon="person-outline" title={t('admin.member.profile')} />
                <Card>
                  <ProfileEvidence profile={member.profile} />
                </Card>
              </>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
