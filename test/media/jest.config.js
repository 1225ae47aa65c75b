module.exports = {
  displayName: 'media',
  rootDir: '../..',
  roots: ['<rootDir>/test/media'],
  testMatch: ['<rootDir>/test/media/**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/media/support/matchers.ts'],
};
