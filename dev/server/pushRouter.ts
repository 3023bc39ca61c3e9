import { json, Router, type Response } from 'express';

import type { PushMessage } from '../../domain/push';

interface Device {
  messages: PushMessage[];
  deliveredCount: number;
  pendingPoll?: Response;
}

// Below the idle timeout of the phones' HTTP clients.
const POLL_TIMEOUT_MS = 25_000;

function answerPoll(device: Device): void {
  if (!device.pendingPoll) return;
  device.pendingPoll.json(device.messages.slice(device.deliveredCount));
  device.deliveredCount = device.messages.length;
  device.pendingPoll = undefined;
}

/** Records pushes by device token and delivers each once to the app that long-polls for it. */
export function createPushRouter(): Router {
  const devices = new Map<string, Device>();

  function getDevice(token: string): Device {
    const device = devices.get(token) ?? { messages: [], deliveredCount: 0 };
    devices.set(token, device);
    return device;
  }

  const router = Router();

  router.get('/:token', (request, response) => {
    response.json(getDevice(request.params.token).messages);
  });

  router.post('/:token', json(), (request, response) => {
    const device = getDevice(request.params.token);
    device.messages.push(request.body as PushMessage);
    answerPoll(device);
    response.sendStatus(204);
  });

  router.post('/:token/poll', (request, response) => {
    const device = getDevice(request.params.token);
    const timer = setTimeout(() => {
      if (device.pendingPoll === response) answerPoll(device);
      else response.json([]);
    }, POLL_TIMEOUT_MS);
    response.on('close', () => {
      clearTimeout(timer);
      if (device.pendingPoll === response) device.pendingPoll = undefined;
    });

    device.pendingPoll = response;
    if (device.deliveredCount < device.messages.length) answerPoll(device);
  });

  return router;
}
