module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/*.test.ts'],
  globalSetup: '<rootDir>/e2e/startPreview.js',
  globalTeardown: '<rootDir>/e2e/stopPreview.js',
  maxWorkers: 1,
  // The first page waits for Metro to build the bundle.
  testTimeout: 300_000,
};
