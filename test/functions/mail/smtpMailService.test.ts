import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MailDev } from 'maildev';
import { expect, onTestFinished, test } from 'vitest';

import { LOOPBACK_HOST } from '../../../dev/project';
import { createSmtpMailService } from '../../../functions/src/mail/smtpMailService';

const SENDER = 'Wayfellow <hello@example.test>';

/** Starts an SMTP server without TLS on an ephemeral port. */
async function startSmtpServer(options = {}) {
  const mailDirectory = await mkdtemp(join(tmpdir(), 'wayfellow-mail-'));
  const maildev = new MailDev({
    smtp: 0,
    ip: LOOPBACK_HOST,
    disableWeb: true,
    silent: true,
    mailDirectory,
    ...options,
  });
  const { smtp } = await maildev.start();
  onTestFinished(async () => {
    await maildev.stop();
    await rm(mailDirectory, { recursive: true, force: true });
  });
  return { smtp, settings: { host: LOOPBACK_HOST, port: smtp.getPort(), sender: SENDER } };
}

test('delivers the body as plain text', async () => {
  const { smtp, settings } = await startSmtpServer();

  await createSmtpMailService(settings).send('ines@example.test', 'Olá, Inês', '<b>123456</b>');

  await expect
    .poll(() => smtp.getAllEmails())
    .toMatchObject([
      {
        from: [{ address: 'hello@example.test', name: 'Wayfellow' }],
        to: [{ address: 'ines@example.test' }],
        subject: 'Olá, Inês',
        text: expect.stringContaining('<b>123456</b>'),
      },
    ]);
});

test('aborts before authentication if the server offers no TLS', async () => {
  const { settings } = await startSmtpServer({ incomingUser: 'mailer', incomingPass: 'secret' });
  const credentials = { user: 'mailer', password: 'secret' };
  const mail = createSmtpMailService({ ...settings, credentials });

  await expect(mail.send('ines@example.test', 'Subject', 'Body')).rejects.toMatchObject({
    code: 'ETLS',
    command: 'STARTTLS',
  });
});
