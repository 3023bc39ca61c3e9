export { expect } from '@playwright/test';
export { test } from './fixtures';
export { readMail, readSignInCode } from './inbox';
export { storePhoto } from './photos';
export { checkScreen } from './screen';
