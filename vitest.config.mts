import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,apps/mobile/plugins,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    // Hooks that load a real model download its weights on a new machine.
    hookTimeout: 20 * 60_000,
  },
});
