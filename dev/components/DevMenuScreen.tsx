import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import type { Auth } from 'firebase/auth';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppColumn } from '../../app/components/Common/AppColumn';
import { Panel } from '../../app/components/Common/Panel';
import { QueryView } from '../../app/components/Common/QueryView';
import { Row } from '../../app/components/Common/Row';
import { SectionHeading } from '../../app/components/Common/SectionHeading';
import { SkeletonRows } from '../../app/components/Common/SkeletonRows';
import { TopBar } from '../../app/components/Common/TopBar';
import { spacing } from '../../app/constants/theme';
import { showErrorToast } from '../../app/services/toastService';
import { getStackUrl } from '../services/stack';
import { fetchTestLogins, signInWithTestLogin } from '../services/testLogins';
import type { TestLogin } from '../TestLogin';
import { TestLoginRow } from './TestLoginRow';

type DevMenuScreenProps = { auth: Auth; onClose: () => void };

// The menu renders outside the app's providers.
const queryClient = new QueryClient();

export function DevMenuScreen({ auth, onClose }: DevMenuScreenProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.page;
  const loginsQuery = useQuery({ queryKey: ['logins'], queryFn: fetchTestLogins }, queryClient);
  const signIn = useMutation(
    {
      mutationFn: (login: TestLogin) => signInWithTestLogin(auth, login),
      onSuccess: onClose,
      onError: (error) => showErrorToast(error.message),
    },
    queryClient,
  );

  return (
    <AppColumn>
      <TopBar title="Dev tools" onClose={onClose} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Panel>
          <Row
            icon="mail-outline"
            title="Open the inbox"
            subtitle="Sign-in codes arrive here"
            onPress={() => void Linking.openURL(getStackUrl('inbox'))}
          />
        </Panel>
        <SectionHeading icon="people-outline" title="Sign in as" />
        <QueryView isInline query={loginsQuery} skeleton={<SkeletonRows />}>
          {(logins) => (
            <Panel>
              {logins.map((login) => (
                <TestLoginRow key={login.uid} login={login} onPress={() => signIn.mutate(login)} />
              ))}
            </Panel>
          )}
        </QueryView>
      </ScrollView>
    </AppColumn>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.page },
});
