/** Settings shared by the test projects that run without the React Native preset. */
module.exports = {
  testEnvironment: 'node',
  // Reading a global inside Jest's sandbox is slow, and the cryptography does it in inner loops.
  sandboxInjectedGlobals: ['Array', 'ArrayBuffer', 'Math', 'Number', 'Object', 'Uint8Array'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnConsoleError.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['node_modules/(?!(@noble|@scure|qr)/)'],
};
