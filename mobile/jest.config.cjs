/** Every component test runs twice: as on an iPhone, and as on an Android phone. */

/** Packages that ship only as ES modules, which the presets would leave untransformed. */
const ALSO_TRANSFORMED = '@shopify/flash-list|leven|react-error-boundary';

function project(platform) {
  const [packages, ...others] = require(
    `jest-expo/${platform}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/*.test.js', `<rootDir>/test/*.test.${platform}.js`],
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`), ...others],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
