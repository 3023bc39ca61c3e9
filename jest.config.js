// These packages are published as ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@notifee',
  '@shopify/flash-list',
  'sonner-native',
];

// These are large and need no Babel plugin, so the much faster Sucrase transforms them.
const SUCRASE_PACKAGES = [
  '@?firebase',
  '@react-navigation',
  '@shopify/flash-list',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-svg',
  'react-native-ui-datepicker',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      [`/node_modules/(${SUCRASE_PACKAGES.join('|')})/.+\\.m?[jt]sx?$`]: [
        '@sucrase/jest-plugin',
        { jsxRuntime: 'automatic' },
      ],
      '\\.[jt]sx?$': createBabelTransform(platform),
      '\\.mjs$': createBabelTransform(platform),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
  };
}

function createBabelTransform(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return ['babel-jest', { presets: ['babel-preset-expo'], caller }];
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // React Native loads its modules lazily, so with a cold cache the first render transforms them.
  testTimeout: 120_000,
};
