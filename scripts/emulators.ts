import { runScript, waitForSignal } from './stack/lifecycle';
import { getStackPorts } from './stack/stackPorts';
import { startEmulators } from './stack/startEmulators';

runScript(async () => {
  const ports = getStackPorts('serverTests');
  await startEmulators({ ports });
  console.log(
    `Emulators ready for server tests (Firestore ${ports.firestore}, Auth ${ports.auth}). Ctrl-C stops them.`,
  );
  await waitForSignal();
});
