const ES_MODULES = '@noble|mobx|p-map|markdown-it-cjk-friendly|get-east-asian-width';

function project(platform) {
  const [packages, ...others] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup.js',
      '<rootDir>/test/nativePickers.js',
    ],
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES}|`), ...others],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
