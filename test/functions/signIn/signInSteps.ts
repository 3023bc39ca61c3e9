import { randomUUID } from 'node:crypto';

import { createActor } from '../../../dev/seed/actors';
import { publicContract } from '../../../domain/contract';
import { parseInput } from '../../../functions/src/api/parseInput';
import { requestCode } from '../../../functions/src/signIn/requestCode';
import { verifyCode } from '../../../functions/src/signIn/verifyCode';

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

/** Requests a code and returns it from the mail that was sent. */
export async function requestMailedCode(server, email, ipAddress: string = randomUUID()) {
  await requestCode(server, parseInput(publicContract.requestCode.input, { email }), ipAddress);
  return server.sentMails.at(-1).body.match(/\d{6}/)[0];
}

export async function submitCode(server, input) {
  return verifyCode(server, parseInput(publicContract.verifyCode.input, input));
}

export function toWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function decodeToken(token) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

/** Completes a sign-in and returns an actor for the token's user. */
export async function signIn(server, { email = createEmail(), referral = '' } = {}) {
  const code = await requestMailedCode(server, email);
  const { token } = await submitCode(server, { email, code, referral });
  return createActor(server, decodeToken(token).uid);
}
