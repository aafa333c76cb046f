/** Settings shared by the test projects that run without the React Native preset. */
module.exports = {
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['node_modules/(?!(@noble|@scure|qr)/)'],
};
