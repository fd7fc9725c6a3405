// These checks start Metro, Hermes and Ruby, so `npm test` leaves them to `npm run check:native`.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.check.ts'],
  testEnvironment: 'node',
  testTimeout: 600_000,
};
