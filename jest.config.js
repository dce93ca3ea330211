// Dates are tested in the UK, across its clock changes, wherever the tests run.
process.env.TZ = 'Europe/London';

const PACKAGES_TO_TRANSFORM = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'uuid',
];

function project(displayName, platform, testMatch) {
  return {
    displayName,
    testMatch,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`,
    ],
  };
}

/** Whatever draws a screen or touches the phone runs once as each platform. */
function phoneProject(platform, otherPlatform) {
  return {
    ...project(platform, platform, [
      '<rootDir>/__tests__/{acceptance,screens,services}/**/*.test.ts?(x)',
    ]),
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('rules', 'ios', [
      '<rootDir>/__tests__/{assets,components,context,domain,native,storage}/**/*.test.ts',
    ]),
    phoneProject('ios', 'android'),
    phoneProject('android', 'ios'),
  ],
};
