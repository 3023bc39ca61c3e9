import { createSmtpMailService } from '../../functions/src/mail/smtpMailService';
import { CONTACT_EMAIL, LOOPBACK_HOST } from '../project';
import { createDevPushSender } from './devPushSender';
import { createMediaFiles } from './mediaFiles';
import type { StackConfig } from './StackConfig';

/** The outside services and settings that the server uses on a local stack. */
export function createDevDependencies({ ports, publicHost, mediaDirectory }: StackConfig) {
  return {
    mail: createSmtpMailService({
      host: LOOPBACK_HOST,
      port: ports.smtp,
      sender: `Wayfellow <${CONTACT_EMAIL}>`,
    }),
    push: createDevPushSender(`http://${LOOPBACK_HOST}:${ports.devServer}`),
    media: createMediaFiles(mediaDirectory),
    settings: {
      hashKey: 'hash-key-for-local-development-only',
      // Every local request comes from the same address.
      mailsPerHourPerIp: 10_000,
      appLinkBase: `http://${publicHost}:${ports.app}/`,
      contactEmail: CONTACT_EMAIL,
    },
  };
}
