import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';

import { linkPaths } from '../../domain/links';
import type { AccessLevel } from '../hooks/account/useAccessLevel';
import type { StackParamList } from './types';

const ROOT_SCREENS: Record<AccessLevel, keyof StackParamList> = {
  signedOut: 'Welcome',
  profileSetup: 'ProfileSetup',
  restricted: 'AccountStatus',
  member: 'Tabs',
};

const SCREEN_PATHS: PathConfigMap<StackParamList> = {
  Welcome: 'welcome',
  ProfileSetup: 'setup',
  AccountStatus: 'account-status',
  Tabs: {
    screens: {
      Discover: 'discover',
      Connections: 'connections/:list?',
      Chats: 'chats',
      Wall: 'wall',
      You: 'you',
    },
  },
  Profile: linkPaths.profile(':memberId'),
  MyTrips: 'trips',
  TripEditor: 'trip/:tripId?',
  Conversation: linkPaths.conversation(':memberId'),
  Compose: 'compose/:postId?',
  Post: linkPaths.post(':postId'),
  Likers: 'likes/:postId',
  Activity: 'activity',
  SavedPosts: 'saved',
  MemberPosts: 'posts-by/:memberId',
  Points: 'points',
  Referral: 'referral',
  Verification: 'verification',
  Settings: 'settings',
  BlockedMembers: 'blocked',
  About: 'about',
  Admin: 'admin',
  AdminMember: 'admin/members/:memberId',
  EditProfile: 'edit-profile',
  Feedback: 'feedback',
  DeleteAccount: 'delete-account',
  Guidelines: 'guidelines',
  Privacy: 'privacy',
};

export function createLinkingOptions(accessLevel: AccessLevel): LinkingOptions<StackParamList> {
  return {
    prefixes: [],
    // `linkController` receives incoming links, so that they can wait for sign-in and approval.
    getInitialURL: () => null,
    subscribe: () => undefined,
    config: { initialRouteName: ROOT_SCREENS[accessLevel], screens: SCREEN_PATHS },
  };
}
