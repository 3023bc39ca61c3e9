import type { AdminOperationName, Input, MemberOperationName } from '../../domain/contract';
import type { SampleContext } from './arrange';

export type SampleName = MemberOperationName | AdminOperationName;

/**
 * For each operation, a function that arranges what the operation needs and returns a valid input.
 * For a list, each call with a new `other` adds one item. Fault tests and benchmarks share these.
 */
export type Samples = {
  [Name in SampleName]: (context: SampleContext) => Input<Name> | Promise<Input<Name>>;
};
