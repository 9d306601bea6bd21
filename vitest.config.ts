import { randomInt } from 'node:crypto';
import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

/** Chosen with `--mode`. A soak runs the proofs for longer, and from a new seed. */
const SUITES = {
  test: { include: ['**/*.test.ts'], exclude: ['**/*.slow.test.ts'], testTimeout: 2 * MINUTE },
  slow: { include: ['**/*.slow.test.ts'], testTimeout: 15 * MINUTE },
  soak: { include: ['src/proofs/*.test.ts'], testTimeout: 120 * MINUTE },
};

export default defineConfig(({ mode }) => {
  const isSoak = mode === 'soak';
  const seed = Number(process.env.SEED ?? (isSoak ? randomInt(2 ** 31) : 1));
  if (isSoak) console.log(`To repeat this run, set SEED=${seed}`);

  const server = {
    ...SUITES[mode as keyof typeof SUITES],
    dir: 'apps/server',
    hookTimeout: MINUTE,
    isolate: false,
    provide: { seed, effort: isSoak ? 20 : 1 },
  };
  const postgresSetup = 'apps/server/src/testing/postgres-setup.ts';
  return {
    test: {
      // The default leaves one core free, which on two cores is half of them.
      maxWorkers: '100%',
      projects: [
        ...(mode === 'test'
          ? [{ test: { name: 'domain', include: ['packages/**/*.test.ts'] } }]
          : []),
        { test: { ...server, name: 'sqlite' } },
        { test: { ...server, name: 'postgres', globalSetup: postgresSetup } },
      ],
    },
  };
});
