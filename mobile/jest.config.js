// Two projects: `logic` runs in plain Node, `native` under jest-expo with doubled native modules.
const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = ['@noble', '@scure', 'nanoevents'];
const NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'lucide-react-native',
  'pretendard',
  'standard-navigation',
];
const NATIVE_TEST_PATTERNS = ['\\.spec\\.tsx$', '/src/lib/platform/.*\\.spec\\.ts$'];

const moduleNameMapper = { '^@/(.*)$': ['<rootDir>/src/$1', '<rootDir>/$1'] };
const ignoreAllExcept = (packages) => [`/node_modules/(?!${packages.join('|')})`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
      testRegex: '\\.spec\\.ts$',
      testPathIgnorePatterns: ['/node_modules/', ...NATIVE_TEST_PATTERNS],
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: ignoreAllExcept(ESM_PACKAGES),
      moduleNameMapper,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testRegex: NATIVE_TEST_PATTERNS,
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: ignoreAllExcept([...ESM_PACKAGES, ...NATIVE_PACKAGES]),
      moduleNameMapper,
    },
  ],
};
