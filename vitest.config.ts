import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Many tests wait for ffmpeg or PostgreSQL, and the default would leave one of two cores idle.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/**/*.test.ts'] } },
      { extends: true, test: { name: 'engine', include: ['packages/engine/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts'],
          globalSetup: ['apps/server/test/shared-cluster.ts'],
        },
      },
    ],
  },
});
