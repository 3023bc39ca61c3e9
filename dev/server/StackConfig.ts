import type { Ports } from '../ports';

/** What the processes of one local stack need to find each other. */
export interface StackConfig {
  ports: Ports;
  /** The host name in links: `localhost`, or this machine's LAN address. */
  publicHost: string;
  mediaDirectory: string;
}
