// Jest runs CommonJS, and these come only as modules or as Flow.
const TO_TRANSFORM = ['@?expo', '@?react-native', 'lucide', 'standard-navigation', '@shopify'];

function transformFor(platform) {
  const presets = [require.resolve('expo/internal/babel-preset')];
  const babel = ['babel-jest', { presets, caller: { name: 'metro', bundler: 'jest', platform } }];
  return { '\\.[jt]sx?$': babel, '\\.mjs$': babel };
}

/** jest-expo's preset for a platform, with a real server behind it. */
function phone(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    testEnvironment: '<rootDir>/src/testing/environment.ts',
    setupFilesAfterEnv: [
      '<rootDir>/src/testing/hermes.ts',
      '<rootDir>/src/testing/network.ts',
      '<rootDir>/src/testing/device.ts',
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { ...preset.transform, ...transformFor(platform) },
    transformIgnorePatterns: [
      `/node_modules/(?!${TO_TRANSFORM.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
  };
}

const translations = {
  displayName: 'Translations',
  rootDir: __dirname,
  testMatch: ['<rootDir>/src/i18n/*.test.ts'],
  transform: transformFor('web'),
};

module.exports = {
  projects: [phone('ios'), phone('android'), translations],
  maxWorkers: 2,
  testTimeout: 120_000,
};
