// Most suites start the built relay as a child process, on a database of their own.
module.exports = {
  preset: 'ts-jest',
  roots: ['<rootDir>/src'],
  setupFiles: ['reflect-metadata'],
  globalSetup: '<rootDir>/test/globalSetup.ts',
  testTimeout: 90_000,
  // Each relay opens up to 10 connections, and PostgreSQL accepts 100 by default.
  maxWorkers: 2,
};
