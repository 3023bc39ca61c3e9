import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { registerCleanup } from './lifecycle';

/** Resolves with the bound port, which the system chooses when `port` is 0. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
  bindHost: string,
): Promise<number> {
  const server = createServer(listener).listen(port, bindHost);
  await once(server, 'listening');
  registerCleanup(() => {
    server.close().closeAllConnections();
    return once(server, 'close');
  });
  return (server.address() as AddressInfo).port;
}
