import type { PushSender } from '../../functions/src/core/services';
import { fetchOk } from '../fetchOk';

export function createDevPushSender(devServerUrl: string): PushSender {
  return {
    async send(devices, message) {
      for (const { token } of devices) {
        await fetchOk(`${devServerUrl}/push/${encodeURIComponent(token)}`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(message),
        });
      }
    },
  };
}
