import { createTransport } from 'nodemailer';

import type { MailService } from '../core/services';

export interface SmtpSettings {
  host: string;
  port: number;
  sender: string;
  credentials?: { user: string; password: string };
}

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailService(settings: SmtpSettings): MailService {
  const { host, port, sender, credentials } = settings;
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    // Without this option, credentials are sent in clear text if the server offers no STARTTLS.
    requireTLS: credentials !== undefined,
    auth: credentials && { user: credentials.user, pass: credentials.password },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(to, subject, body) {
      await transport.sendMail({ from: sender, to, subject, text: body });
    },
  };
}
