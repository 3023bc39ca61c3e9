import type { z } from 'zod';

interface OutputType<Output> {
  readonly value?: Output;
}

export interface Operation {
  input: z.ZodType;
  output: OutputType<unknown>;
  /** Admits pending, rejected and suspended callers. By default the caller must be approved. */
  allowsUnapproved?: true;
}

export type Contract = Record<string, Operation>;

/** Attaches a result type to an operation. It has no runtime content. */
export function declareOutput<Output = void>(): OutputType<Output> {
  return {};
}

export type InputOf<Definition extends Operation> = z.input<Definition['input']>;
export type ParsedInputOf<Definition extends Operation> = z.output<Definition['input']>;
export type OutputOf<Definition extends Operation> =
  Definition['output'] extends OutputType<infer Output> ? Output : never;
