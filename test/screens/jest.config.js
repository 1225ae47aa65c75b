module.exports = {
  displayName: 'screens',
  preset: 'jest-expo',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
};
