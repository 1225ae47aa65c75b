module.exports = {
  displayName: 'media',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/media/**/*.test.ts'],
};
