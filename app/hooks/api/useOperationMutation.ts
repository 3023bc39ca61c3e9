import type { Input, OperationName, Output } from '../../../domain/contract';
import { callOperation } from '../../services/apiService';
import { useAction, type ActionOptions } from './useAction';

/** A `useAction` that makes one call. */
export function useOperationMutation<Name extends OperationName>(
  name: Name,
  options?: ActionOptions<Output<Name>, Input<Name>>,
) {
  return useAction((input: Input<Name>) => callOperation(name, input), options);
}
