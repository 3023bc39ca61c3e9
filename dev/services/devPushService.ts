import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PushService } from '../../app/services/PushService';
import type { PushMessage } from '../../domain/push';
import { fetchJson } from '../fetchOk';
import { PUSH_TOKEN_STORAGE_KEY } from '../project';

const RETRY_DELAY_MS = 2000;

async function loadOrCreateToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(PUSH_TOKEN_STORAGE_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(PUSH_TOKEN_STORAGE_KEY, token);
  return token;
}

/** Receives pushes by long-polling the dev server while the app has a listener. */
export function createDevPushService(devServerUrl: string): PushService {
  const token = loadOrCreateToken();
  const listeners = new Set<(message: PushMessage) => void>();
  let isPolling = false;

  async function pollMessages(): Promise<void> {
    isPolling = true;
    const url = `${devServerUrl}/push/${await token}/poll`;
    while (listeners.size > 0) {
      try {
        for (const message of await fetchJson<PushMessage[]>(url, { method: 'POST' })) {
          listeners.forEach((listener) => listener(message));
        }
      } catch {
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
    isPolling = false;
  }

  return {
    register: () => token,
    onReceive(listener) {
      listeners.add(listener);
      if (!isPolling) void pollMessages();
      return () => void listeners.delete(listener);
    },
  };
}
