import { useAccountStore } from '../../stores/accountStore';
import { useSessionStore } from '../../stores/sessionStore';

export type AccessLevel = 'signedOut' | 'profileSetup' | 'restricted' | 'member';

/** Decides which screens exist. It is null while the session or the account is loading. */
export function useAccessLevel(): AccessLevel | null {
  const { isLoading, userId } = useSessionStore();
  const accountAccessLevel = useAccountStore(({ account, needsApprovalNotice }) => {
    if (!account) return null;
    if (!account.profile && account.status !== 'suspended') return 'profileSetup';
    return account.status === 'approved' && !needsApprovalNotice ? 'member' : 'restricted';
  });

  if (isLoading) return null;
  return userId ? accountAccessLevel : 'signedOut';
}
