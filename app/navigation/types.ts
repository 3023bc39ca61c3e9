import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ConnectionList } from '../../domain/contract/connections';

export type TabParamList = {
  Discover: undefined;
  Connections: { list?: ConnectionList } | undefined;
  Chats: undefined;
  Wall: undefined;
  You: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  ProfileSetup: undefined;
  AccountStatus: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Profile: { memberId: string };
  MyTrips: undefined;
  /** Without `tripId` it creates a trip, which `source` prefills from the Discover search. */
  TripEditor: { tripId?: string; source?: 'search' } | undefined;
  Conversation: { memberId: string };
  Compose: { postId?: string } | undefined;
  Post: { postId: string; focus?: 'comment' };
  Likers: { postId: string };
  Activity: undefined;
  SavedPosts: undefined;
  MemberPosts: { memberId: string };
  Points: undefined;
  Referral: undefined;
  Verification: undefined;
  Settings: undefined;
  BlockedMembers: undefined;
  About: undefined;
  Admin: undefined;
  AdminMember: { memberId: string };

  EditProfile: undefined;
  Feedback: undefined;
  DeleteAccount: undefined;
  Guidelines: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;
