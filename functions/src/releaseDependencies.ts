import { z } from 'zod';

import { parseEnvironment } from '../../domain/schemas/environment';
import type { ServerDependencies } from './core/context';
import { createSmtpMailService } from './mail/smtpMailService';

/** Secret Manager exposes these to the functions as environment variables. */
export const SECRET_NAMES = ['HASH_KEY', 'SMTP_USER', 'SMTP_PASSWORD'];

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const environmentSchema = z.object({
  HASH_KEY: z.string().min(32),
  SMTP_USER: z.string(),
  SMTP_PASSWORD: z.string(),
  SMTP_HOST: z.string(),
  SMTP_PORT: z.coerce.number().int().positive(),
  MAIL_SENDER: z.string(),
  CONTACT_EMAIL: z.email(),
  APP_STORE_URL: httpsUrlSchema.optional(),
  PLAY_STORE_URL: httpsUrlSchema.optional(),
  APP_LINK_BASE: z.string().endsWith('/').default('wayfellow://'),
  MAILS_PER_HOUR_PER_IP: z.coerce.number().int().positive().default(30),
});

export function createReleaseDependencies(
  variables: Record<string, string | undefined>,
): ServerDependencies {
  const environment = parseEnvironment(environmentSchema, variables);

  // `media` and `push` are added here once a provider is chosen: see docs/deploying.md.
  return {
    mail: createSmtpMailService({
      host: environment.SMTP_HOST,
      port: environment.SMTP_PORT,
      sender: environment.MAIL_SENDER,
      credentials: { user: environment.SMTP_USER, password: environment.SMTP_PASSWORD },
    }),
    settings: {
      hashKey: environment.HASH_KEY,
      mailsPerHourPerIp: environment.MAILS_PER_HOUR_PER_IP,
      appLinkBase: environment.APP_LINK_BASE,
      appStoreUrl: environment.APP_STORE_URL,
      playStoreUrl: environment.PLAY_STORE_URL,
      contactEmail: environment.CONTACT_EMAIL,
    },
  };
}
