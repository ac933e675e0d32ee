import { defineConfig } from 'vitest/config';

/** Checks of the ways to install and deploy. They need the package registry and rclone, so `npm test` leaves them out. */
export default defineConfig({
  test: {
    include: ['apps/server/test/deploy/*.deploy.ts'],
    globalSetup: ['apps/server/test/shared-cluster.ts'],
    fileParallelism: false,
    testTimeout: 20 * 60_000,
    hookTimeout: 5 * 60_000,
  },
});
