import type { Profile } from '../../../domain/model/user';
import { useAccountStore, type Account } from '../../stores/accountStore';

/** The signed-in user's live document. Navigation mounts no screen that calls this without one. */
export function useAccount(): Account {
  const account = useAccountStore((state) => state.account);
  if (!account) throw new Error('useAccount() was called while no account is loaded');
  return account;
}

export function useOwnProfile(): Profile {
  const { profile } = useAccount();
  if (!profile) throw new Error('useOwnProfile() was called before a profile was submitted');
  return profile;
}
