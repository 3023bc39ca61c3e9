import { createFunctions } from '../../functions/src/createFunctions';
import { createDevDependencies } from '../server/createDevDependencies';
import type { StackConfig } from '../server/StackConfig';

function readStackConfig(): StackConfig {
  const serializedConfig = process.env.WAYFELLOW_STACK_CONFIG;
  if (!serializedConfig) throw new Error('WAYFELLOW_STACK_CONFIG is not set. Use `npm run dev`.');
  return JSON.parse(serializedConfig) as StackConfig;
}

export const {
  requestCode,
  verifyCode,
  unregisterDevice,
  member,
  admin,
  onMessageCreated,
  dailyJob,
  link,
} = createFunctions({ createDependencies: () => createDevDependencies(readStackConfig()) });
