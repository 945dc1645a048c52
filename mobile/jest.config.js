process.env.EXPO_PUBLIC_SERVER_URL = 'https://guard.test';

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'uniwind',
  'heroui-native',
  '@formatjs',
  '@gorhom',
  '@shopify/flash-list',
];

const sharedWithCore = Object.keys(require('../core/package.json').peerDependencies);

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/empty.ts',
    '^@formatjs/.+/': '<rootDir>/src/testing/empty.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    // Core gets the app's copy of each package they share, as it does in Metro.
    ...Object.fromEntries(sharedWithCore.map((name) => [`^${name}$`, require.resolve(name)])),
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

// The first test to render compiles the whole app, which is slow without a cache.
module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 180_000 };
