import { expect } from '@playwright/test';

import { fetchJson } from '../../../dev/fetchOk';
import { getStackUrl } from './stack';

interface Mail {
  id: string;
  subject: string;
  text: string;
  html?: string;
  read: boolean;
  to: { address: string }[];
}

async function findUnreadMail(address: string) {
  const mails = await fetchJson<Mail[]>(`${getStackUrl('inbox')}/api/email`);
  return mails.findLast((mail) => !mail.read && mail.to[0].address === address.toLowerCase());
}

/** Waits for the newest unread mail to `address` and marks it read. */
export async function readMail(address: string) {
  await expect.poll(() => findUnreadMail(address), `unread mail to ${address}`).toBeDefined();
  const mail = await findUnreadMail(address);
  return fetchJson<Mail>(`${getStackUrl('inbox')}/api/email/${mail?.id}`);
}

export async function readSignInCode(address: string) {
  const { text } = await readMail(address);
  const code = /\b\d{6}\b/.exec(text)?.[0];
  if (!code) throw new Error(`The mail to ${address} holds no six-digit code: ${text}`);
  return code;
}
