import type { z } from 'zod';

/** Validates settings from environment variables. The error names each missing or invalid one. */
export function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Record<string, string | undefined>,
): z.output<Schema> {
  const definedVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value !== undefined && value !== ''),
  );
  const result = schema.safeParse(definedVariables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in definedVariables ? `${name} is invalid (${message})` : `${name} is missing`;
  });
  throw new Error(`Invalid settings: ${problems.join('; ')}. See .env.example.`);
}
