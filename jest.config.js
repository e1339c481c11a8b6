const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that ship ES modules, JSX or Flow, which Jest cannot load as they are. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'sonner-native',
  'lucide-react-native',
  'kysely',
  'marked',
  '@noble',
  'nanoid',
];

function createProject(platform, testMatch) {
  const babelTransform = [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      // Metro implements import() itself. Jest has it only behind an experimental Node flag.
      plugins: ['dynamic-import-node'],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { [SCRIPT_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      // These are part of the transformer.
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['<rootDir>/jest.setup.js'],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.{ts,tsx}';

export default {
  // A test's first render also transforms the routes, which is slow on an empty cache.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}', ACCEPTANCE_TESTS]),
    createProject('android', ['<rootDir>/apps/mobile/**/*.platform.test.{ts,tsx}', ACCEPTANCE_TESTS]),
  ],
};
