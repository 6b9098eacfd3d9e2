module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/native/*.test.ts'],
  testTimeout: 300_000,
};
