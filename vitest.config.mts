import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    // Tests provoke failures that the server logs.
    silent: 'passed-only',
    // The default on two cores is one worker, which idles while the emulator holds a lock.
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'domain',
          include: ['test/domain/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{rules,functions,dev}/**/*.test.ts'],
          // Files share no state, and importing the server anew for each doubles the run time.
          isolate: false,
          globalSetup: 'test/support/emulatorSetup.ts',
          setupFiles: 'test/support/checkIndexesAfterFile.ts',
          // The Firestore emulator can hold a contended lock for 30 seconds.
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
