const moduleNameMapper = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@contract/(.*)$': '<rootDir>/contract/$1',
};

function createNodeProject(name) {
    return {
        displayName: name,
        testEnvironment: 'node',
        testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
        moduleNameMapper,
    };
}

module.exports = {
    testTimeout: 60_000,
    projects: [createNodeProject('engine'), createNodeProject('content'), '<rootDir>/test/server/jest.config.js'],
};
