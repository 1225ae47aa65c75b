module.exports = {
  displayName: 'media',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/media/**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/media/support/matchers.ts'],
};
