import type { Contract, OutputOf, ParsedInputOf } from '../../../domain/contract/operation';
import type { AccountContext, MemberContext } from '../core/context';

/** One handler for each operation of a contract. */
export type Handlers<Operations extends Contract> = {
  [Name in keyof Operations]: (
    context: Operations[Name] extends { allowsUnapproved: true } ? AccountContext : MemberContext,
    input: ParsedInputOf<Operations[Name]>,
  ) => Promise<OutputOf<Operations[Name]>>;
};
