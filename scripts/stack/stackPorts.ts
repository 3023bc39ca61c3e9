import { once } from 'node:events';
import net from 'node:net';

import { getPorts, type Ports } from '../../dev/ports';
import { LOOPBACK_HOST } from '../../dev/project';
import { ScriptError } from './ScriptError';

// Each purpose has its own range, so tests and benchmarks run beside `npm run dev`.
const PURPOSE_OFFSETS = { dev: 0, serverTests: 10_000, benchmarks: 10_500, browserTests: 20_000 };
const MAX_CHECKOUT_OFFSET = 490;

export type StackPurpose = keyof typeof PURPOSE_OFFSETS;

// https://fetch.spec.whatwg.org/#port-blocking
const BROWSER_BLOCKED_PORTS = [4190, 5061];

function readCheckoutOffset(): number {
  const setting = process.env.WAYFELLOW_PORT_OFFSET ?? '0';
  const offset = Number(setting);
  if (offset % 10 !== 0 || offset < 0 || offset > MAX_CHECKOUT_OFFSET) {
    throw new ScriptError(
      `WAYFELLOW_PORT_OFFSET must be a multiple of 10 from 0 to ${MAX_CHECKOUT_OFFSET}, not "${setting}".`,
    );
  }
  return offset;
}

export function getStackPorts(purpose: StackPurpose): Ports {
  const ports = getPorts(PURPOSE_OFFSETS[purpose] + readCheckoutOffset());
  const blockedPort = Object.values(ports).find((port) => BROWSER_BLOCKED_PORTS.includes(port));
  if (blockedPort) {
    throw new ScriptError(`Browsers block port ${blockedPort}. Set another WAYFELLOW_PORT_OFFSET.`);
  }
  return ports;
}

export async function isPortListening(port: number): Promise<boolean> {
  const socket = net.connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsFree(ports: Partial<Ports>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortListening(port)) {
      throw new ScriptError(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or set WAYFELLOW_PORT_OFFSET to another multiple of 10.`,
      );
    }
  }
}
