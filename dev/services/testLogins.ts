import { signInWithCustomToken, type Auth } from 'firebase/auth';

import { fetchJson } from '../fetchOk';
import type { TestLogin } from '../TestLogin';
import { getStackUrl } from './stack';

const LOGINS_URL = `${getStackUrl('devServer')}/logins`;

export function fetchTestLogins(): Promise<TestLogin[]> {
  return fetchJson(LOGINS_URL);
}

export async function signInWithTestLogin(auth: Auth, { uid }: TestLogin): Promise<void> {
  const { token } = await fetchJson<{ token: string }>(`${LOGINS_URL}/${uid}/token`, {
    method: 'POST',
  });
  await signInWithCustomToken(auth, token);
}
