module.exports = {
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,modules,dev}/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/dev/.data/'],
    },
    '<rootDir>/test/screens/jest.config.js',
    '<rootDir>/test/media/jest.config.js',
  ],
};
