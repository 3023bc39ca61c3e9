import type { Capabilities } from '../../domain/contract/accounts';
import type { UserDocument } from '../../domain/model/user';
import { createMemberStore } from './createMemberStore';

/** The user's own document without its timestamps, which do not survive JSON. */
export type Account = Omit<UserDocument, 'createdAt' | 'submittedAt' | 'deletedAt'>;

interface AccountState {
  account: Account | null;
  /** Null until the server has answered once. */
  serverCapabilities: Capabilities | null;
  /** Holds a newly approved member on the status screen until they continue. */
  needsApprovalNotice: boolean;
}

export const useAccountStore = createMemberStore<AccountState>('account', {
  account: null,
  serverCapabilities: null,
  needsApprovalNotice: false,
});

export function dismissApprovalNotice(): void {
  useAccountStore.setState({ needsApprovalNotice: false });
}
