import type { z } from 'zod';

import { decodeIssue, OperationError } from '../../../domain/errors';

/** Throws an `OperationError` with the reason, limit and field of the first schema issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const { reason, ...parameters } = decodeIssue(issue?.message ?? '');
  throw new OperationError(reason, { ...parameters, field: issue?.path.join('.') });
}
