import type { Output, ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import type { ServerContext } from '../core/context';

export async function verifyCode(
  _server: ServerContext,
  _input: ParsedInput<'verifyCode'>,
): Promise<Output<'verifyCode'>> {
  throw new OperationError('wrongCode');
}
