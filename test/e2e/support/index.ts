export { expect } from '@playwright/test';
export { test } from './fixtures';
export { readMail, readSignInCode } from './inbox';
export type { Person } from './person';
export { storePhoto } from './photos';
export { checkScreen, expectAccessible, saveScreenshot } from './screen';
