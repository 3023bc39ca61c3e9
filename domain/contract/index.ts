import { accountsContract } from './accounts';
import { adminContract } from './admin';
import { chatContract } from './chat';
import { connectionsContract } from './connections';
import { deviceRegistrationContract, deviceReleaseContract } from './devices';
import { discoverContract } from './discover';
import type { InputOf, OutputOf, ParsedInputOf } from './operation';
import { pointsContract } from './points';
import { safetyContract } from './safety';
import { signInContract } from './signIn';
import { tripsContract } from './trips';
import { wallContract } from './wall';

export { adminContract };

/** These need no sign-in, and each is a callable of its own. */
export const publicContract = { ...signInContract, ...deviceReleaseContract };

export const memberContract = {
  ...accountsContract,
  ...tripsContract,
  ...discoverContract,
  ...connectionsContract,
  ...deviceRegistrationContract,
  ...chatContract,
  ...wallContract,
  ...pointsContract,
  ...safetyContract,
};

type Operations = typeof publicContract & typeof memberContract & typeof adminContract;

export type MemberOperationName = keyof typeof memberContract;
export type AdminOperationName = keyof typeof adminContract;
export type OperationName = keyof Operations;

/** What a client sends. */
export type Input<Name extends OperationName> = InputOf<Operations[Name]>;
/** What a handler receives after validation. */
export type ParsedInput<Name extends OperationName> = ParsedInputOf<Operations[Name]>;
export type Output<Name extends OperationName> = OutputOf<Operations[Name]>;
