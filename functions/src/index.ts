import { createFunctions } from './createFunctions';
import { createReleaseDependencies, SECRET_NAMES } from './releaseDependencies';

export const {
  requestCode,
  verifyCode,
  unregisterDevice,
  member,
  admin,
  onMessageCreated,
  dailyJob,
  link,
} = createFunctions({
  secrets: SECRET_NAMES,
  createDependencies: () => createReleaseDependencies(process.env),
});
