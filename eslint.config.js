const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// From the highest layer to the lowest. A layer may import from its own and from those after it.
const APP_LAYERS = [
    ['./src/app'],
    ['./src/components'],
    ['./src/hooks', './src/store'],
    ['./src/services', './src/content'],
    ['./src/types', './src/Theme.ts', './src/Constants.ts'],
    ['./src/engine'],
];

const layerZones = APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
}));

const packageZones = [
    { target: ['./src', './contract', './index.tsx'], from: './server' },
    { target: ['./server', './contract'], from: './src' },
    { target: ['./src', './server', './contract', './index.tsx'], from: ['./dev', './test', './tools'] },
];

// Node and browsers have these, so no test would notice that the phone's engine does not.
const MISSING_IN_HERMES = [
    ...['toSorted', 'isWellFormed', 'toWellFormed', 'isSubsetOf', 'symmetricDifference', 'throwIfAborted'].map(
        (property) => ({ property }),
    ),
    ...Object.entries({
        AbortSignal: ['abort', 'any', 'timeout'],
        Array: ['fromAsync'],
        Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
        Map: ['groupBy'],
        Object: ['groupBy'],
        Promise: ['try', 'withResolvers'],
    }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map((restriction) => ({ ...restriction, message: 'It is not available on Hermes.' }));

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts']),
    expoConfig,
    {
        settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
        rules: {
            'import/no-restricted-paths': ['error', { zones: [...layerZones, ...packageZones] }],
            // The compiler reports these, and the rules parse every imported library to do the same.
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['test/**'],
        rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
        files: ['src/**'],
        rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'Buffer'] },
    },
    { files: ['src/**', 'contract/**'], rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] } },
    {
        files: ['src/engine/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^[^.]', message: 'The engine has no dependencies.' }] },
            ],
            'no-restricted-globals': ['error', 'Intl', 'Date'],
        },
    },
    // The benchmarks have dependencies of their own, which only `npm run bench` installs.
    { files: ['tools/bench/**'], rules: { 'import/no-unresolved': 'off' } },
    { files: ['**/*.js', 'test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
