module.exports = {
    displayName: 'server',
    rootDir: '../..',
    testEnvironment: 'node',
    testMatch: ['<rootDir>/test/server/**/*.test.ts'],
    moduleNameMapper: { '^@contract/(.*)$': '<rootDir>/contract/$1' },
};
