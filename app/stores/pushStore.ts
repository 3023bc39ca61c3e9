import { createMemberStore } from './createMemberStore';

interface PushState {
  /** The token last sent to the server, kept so that sign-out can unregister it. */
  deviceToken: string | null;
  hasRequestedPermission: boolean;
}

export const usePushStore = createMemberStore<PushState>('push', {
  deviceToken: null,
  hasRequestedPermission: false,
});
