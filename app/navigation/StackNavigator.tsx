import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ErrorBoundary } from '../components/Common/ErrorBoundary';
import type { AccessLevel } from '../hooks/account/useAccessLevel';
import { AboutScreen } from '../screens/AboutScreen';
import { AccountStatusScreen } from '../screens/AccountStatusScreen';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AdminMemberScreen } from '../screens/AdminMemberScreen';
import { AdminScreen } from '../screens/AdminScreen';
import { BlockedMembersScreen } from '../screens/BlockedMembersScreen';
import { ComposeScreen } from '../screens/ComposeScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { GuidelinesScreen } from '../screens/GuidelinesScreen';
import { LikersScreen } from '../screens/LikersScreen';
import { MemberPostsScreen } from '../screens/MemberPostsScreen';
import { MyTripsScreen } from '../screens/MyTripsScreen';
import { PointsScreen } from '../screens/PointsScreen';
import { PostScreen } from '../screens/PostScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { ReferralScreen } from '../screens/ReferralScreen';
import { SavedPostsScreen } from '../screens/SavedPostsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TripEditorScreen } from '../screens/TripEditorScreen';
import { VerificationScreen } from '../screens/VerificationScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useAccountStore } from '../stores/accountStore';
import { stackScreenOptions } from './stackScreenOptions';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

type StackNavigatorProps = { accessLevel: AccessLevel };

const Stack = createNativeStackNavigator<StackParamList>();

/** A screen that the access level does not allow is not registered, so no link can reach it. */
export function StackNavigator({ accessLevel }: StackNavigatorProps) {
  const isAdmin = useAccountStore((state) => state.account?.role === 'admin');
  const hasProfile = useAccountStore((state) => Boolean(state.account?.profile));

  return (
    <Stack.Navigator
      screenOptions={stackScreenOptions}
      screenLayout={({ route, navigation, children }) => (
        // A link can replace the params of the open screen. The key then resets its state.
        <ErrorBoundary
          key={route.name === 'Tabs' ? route.key : JSON.stringify(route.params)}
          onReset={() => navigation.canGoBack() && navigation.goBack()}
        >
          {children}
        </ErrorBoundary>
      )}
    >
      {accessLevel === 'signedOut' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {accessLevel === 'profileSetup' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {accessLevel === 'restricted' && (
        <Stack.Screen name="AccountStatus" component={AccountStatusScreen} />
      )}
      {accessLevel === 'member' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Compose"
            component={ComposeScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="MyTrips" component={MyTripsScreen} />
          <Stack.Screen name="TripEditor" component={TripEditorScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="Post" component={PostScreen} />
          <Stack.Screen name="Likers" component={LikersScreen} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
          <Stack.Screen name="SavedPosts" component={SavedPostsScreen} />
          <Stack.Screen name="MemberPosts" component={MemberPostsScreen} />
          <Stack.Screen name="Points" component={PointsScreen} />
          <Stack.Screen name="Referral" component={ReferralScreen} />
          <Stack.Screen name="Verification" component={VerificationScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
      )}
      {accessLevel === 'member' && isAdmin && (
        <Stack.Group>
          <Stack.Screen name="Admin" component={AdminScreen} />
          <Stack.Screen name="AdminMember" component={AdminMemberScreen} />
        </Stack.Group>
      )}
      {hasProfile && <Stack.Screen name="EditProfile" component={EditProfileScreen} />}
      {accessLevel !== 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
