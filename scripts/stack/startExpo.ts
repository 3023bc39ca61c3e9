import { resolveFromRoot } from './paths';
import { startProcess } from './startProcess';

interface ExpoOptions {
  port: number;
  /** The address that phones connect to. Omit to bind Metro to loopback. */
  lanAddress?: string;
  usesDeviceMedia: boolean;
}

/** Serves the dev entry with Metro. */
export function startExpo({ port, lanAddress, usesDeviceMedia }: ExpoOptions): Promise<void> {
  return startProcess({
    name: 'Expo',
    command: resolveFromRoot('node_modules/.bin/expo'),
    args: ['start', 'dev', `--port=${port}`, lanAddress ? '--lan' : '--localhost'],
    env: {
      WAYFELLOW_DEVICE_MEDIA: String(usesDeviceMedia),
      ...(lanAddress && { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress }),
    },
    readyPattern: /Waiting on http/,
    onOutput: (line) => {
      if (line.trim()) console.log(line);
    },
  });
}
