import type { Output, ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import type { ServerContext } from '../core/context';

export async function requestCode(
  _server: ServerContext,
  _input: ParsedInput<'requestCode'>,
  _ipAddress: string,
): Promise<Output<'requestCode'>> {
  throw new OperationError('mailFailed');
}
