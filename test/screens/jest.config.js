const expoPreset = require('jest-expo/jest-preset');

module.exports = {
  displayName: 'screens',
  preset: 'jest-expo',
  rootDir: '../..',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  // Lucide ships its React Native build as .mjs files.
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('|expo|', '|expo|lucide-react-native|'),
  ),
};
