const moduleNameMapper = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@contract/(.*)$': '<rootDir>/contract/$1',
};

// Packages whose React Native entry is untranspiled or an ES module.
const TRANSPILED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@reduxjs',
    'react-redux',
    'immer',
];

function createNodeProject(name) {
    return {
        displayName: name,
        testEnvironment: 'node',
        testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
        moduleNameMapper,
    };
}

function createPhoneProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
        setupFilesAfterEnv: ['<rootDir>/test/app/support/mockNativeModules.ts'],
        transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
        moduleNameMapper: {
            ...moduleNameMapper,
            // The entry that Metro resolves. In the CommonJS build, Babel does not recognise the worklets.
            '^react-native-gesture-handler/ReanimatedSwipeable$':
                'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        },
    };
}

module.exports = {
    testTimeout: 120_000,
    projects: [
        createNodeProject('engine'),
        createNodeProject('content'),
        createNodeProject('services'),
        createPhoneProject('ios'),
        createPhoneProject('android'),
        createNodeProject('server'),
    ],
};
