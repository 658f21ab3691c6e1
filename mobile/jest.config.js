const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  '@shopify/flash-list',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
