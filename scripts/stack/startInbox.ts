import type { Ports } from '../../dev/ports';
import { LOOPBACK_HOST } from '../../dev/project';
import { registerCleanup } from './lifecycle';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Starts maildev: an SMTP server on loopback, and its web inbox on `bindHost`. */
export async function startInbox(ports: Ports, bindHost: string): Promise<void> {
  // maildev is published as an ES module only.
  const { MailDev } = await import('maildev');
  const maildev = new MailDev({
    smtp: ports.smtp,
    ip: LOOPBACK_HOST,
    web: ports.inbox,
    webIp: bindHost,
    mailDirectory: await createTemporaryDirectory(),
    silent: true,
  });
  await maildev.start();
  registerCleanup(() => maildev.stop());
}
