const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const aliases = { '^@/(.*)$': '<rootDir>/$1' };
const sharedConfig = {
  // make-plural ships ES modules only, and the bottom sheet needs the worklets Babel plugin.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(make-plural|@gorhom|'),
  ),
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dev/dist-'],
};

/** `*.test.ts` files test logic under Node. */
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testMatch: ['<rootDir>/**/*.test.ts'],
  moduleNameMapper: aliases,
};

/** `*.test.tsx` files drive screens, once under each platform's preset, or `*.android.test.tsx` under Android's. */
const screenProjects = ['ios', 'android'].map((platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.tsx$'],
  setupFilesAfterEnv: ['<rootDir>/test-support/setup.ts'],
  moduleNameMapper: {
    ...aliases,
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
}));

module.exports = { testTimeout: 120_000, projects: [logicProject, ...screenProjects] };
