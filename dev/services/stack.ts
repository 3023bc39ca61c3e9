import { BASE_PORTS, getPorts, type Ports } from '../ports';
import { getServerAddress } from './serverAddress';

// Derived at run time because Metro caches inlined environment variables across stacks.
const appUrl = new URL(`http://${getServerAddress()}`);

export const stackHost = appUrl.hostname;
export const stackPorts = getPorts(Number(appUrl.port) - BASE_PORTS.app);

export function getStackUrl(service: keyof Ports): string {
  return `http://${stackHost}:${stackPorts[service]}`;
}
