import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { seedCommunity } from '../dev/seed';
import { runScript, waitForSignal } from './stack/lifecycle';
import { assertEmulatorPrerequisites } from './stack/prerequisites';
import { ScriptError } from './stack/ScriptError';
import { DEV_DATA_DIRECTORY, getStackConfig, type StackServerContext } from './stack/stackConfig';
import { assertPortsFree } from './stack/stackPorts';
import { startExpo } from './stack/startExpo';
import { startStack } from './stack/startStack';

const EXPORT_DIRECTORY = path.join(DEV_DATA_DIRECTORY, 'emulators');
// Written last, so it also marks the seed as complete.
const REFERRAL_CODE_FILE = path.join(DEV_DATA_DIRECTORY, 'referral-code.txt');

function parseFlags() {
  const flag = { type: 'boolean', default: false } as const;
  try {
    return parseArgs({ options: { reset: flag, lan: flag, 'device-media': flag } }).values;
  } catch {
    throw new ScriptError('Usage: npm run dev -- [--reset] [--lan] [--device-media]');
  }
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress =
    process.env.WAYFELLOW_LAN_ADDRESS ??
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!lanAddress) throw new ScriptError('--lan needs a network interface with an IPv4 address.');
  return lanAddress;
}

async function seedData(server: StackServerContext): Promise<void> {
  console.log('Seeding the community...');
  const { referralCode } = await seedCommunity(server, server.media.write);
  await writeFile(REFERRAL_CODE_FILE, referralCode);
}

runScript(async () => {
  const flags = parseFlags();
  const lanAddress = flags.lan ? getLanAddress() : undefined;
  const config = getStackConfig('dev', lanAddress);
  const { ports, publicHost } = config;

  // Checked before any data is deleted: a busy port may mean that a running stack uses it.
  assertEmulatorPrerequisites();
  await assertPortsFree(ports);

  const needsSeed = flags.reset || !existsSync(EXPORT_DIRECTORY) || !existsSync(REFERRAL_CODE_FILE);
  if (needsSeed) {
    await rm(DEV_DATA_DIRECTORY, { recursive: true, force: true });
    await mkdir(DEV_DATA_DIRECTORY);
  }

  console.log('Starting the emulators...');
  const server = await startStack(config, {
    bindHost: flags.lan ? '0.0.0.0' : undefined,
    exportDirectory: EXPORT_DIRECTORY,
    watch: true,
  });
  if (needsSeed) await seedData(server);
  await startExpo({ port: ports.app, lanAddress, usesDeviceMedia: flags['device-media'] });

  const referralCode = await readFile(REFERRAL_CODE_FILE, 'utf8');
  console.log(`
Wayfellow is running. Ctrl-C saves the data and stops it.

  App            http://${publicHost}:${ports.app}
  Inbox          http://${publicHost}:${ports.inbox}
  Referral code  ${referralCode}
  Phone          ${lanAddress ? `exp://${lanAddress}:${ports.app}` : 'npm run dev -- --lan'}
`);
  await waitForSignal();
});
