// The phone app as iOS and Android see it. Whatever runs on Node alone is in vitest.config.ts.

const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'iconsax',
];

const babelFor = (platform) => ({
  '\\.[jt]sx?$': [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
  ],
});

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: babelFor(platform),
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/native/support/nativeHalves.ts'],
});

export default {
  projects: [
    onPlatform('ios'),
    onPlatform('android'),
    {
      displayName: 'Release',
      transform: babelFor('ios'),
      testMatch: ['<rootDir>/test/native/release/*.test.tsx'],
    },
  ],
  testTimeout: 120_000,
  maxWorkers: 2,
};
