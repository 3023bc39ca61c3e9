import type { AccountStatus, Role } from '../domain/model/user';

/** A seeded account that the dev menu can sign in as. */
export interface TestLogin {
  uid: string;
  email: string;
  displayName: string;
  role: Role;
  status: AccountStatus;
}
