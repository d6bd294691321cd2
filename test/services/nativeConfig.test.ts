import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { packages } from '../../package-lock.json';

const RELEASE_ENVIRONMENT = {
    NODE_ENV: 'production',
    EXPO_NO_DOTENV: '1',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_BACKEND_URL: 'https://api.example.com',
    EXPO_PUBLIC_PASSKEY_DOMAIN: 'api.example.com',
};

function runExpoConfig(options, environmentOverrides = {}) {
    return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), 'config', ...options], {
        env: { ...process.env, ...RELEASE_ENVIRONMENT, ...environmentOverrides },
    });
}

function listLibraryPermissions() {
    return Object.keys(packages)
        .map((packageDirectory) => `./${packageDirectory}/android/src/main/AndroidManifest.xml`)
        .filter((manifestPath) => existsSync(manifestPath))
        .flatMap((manifestPath) => [
            ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
        ])
        .map(([, name]) => name);
}

let config;
let ios;
let android;

beforeAll(async () => {
    // Runs the config plugins as `expo prebuild` does, without writing files.
    const { stdout } = await runExpoConfig(['--type', 'introspect', '--json']);
    config = JSON.parse(stdout);
    ({ ios, android } = config._internal.modResults);
});

describe('Android', () => {
    const getApplicationAttributes = () => android.manifest.manifest.application[0].$;

    test("with the libraries' manifests merged, only the network and location permissions remain", () => {
        const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
        const names = new Set([...entries.map((entry) => entry['android:name']), ...listLibraryPermissions()]);

        entries
            .filter((entry) => entry['tools:node'] === 'remove')
            .forEach((entry) => names.delete(entry['android:name']));

        expect([...names].sort()).toEqual([
            'android.permission.ACCESS_COARSE_LOCATION',
            'android.permission.ACCESS_FINE_LOCATION',
            'android.permission.ACCESS_NETWORK_STATE',
            'android.permission.INTERNET',
        ]);
    });

    test('automatic backup is off', () => {
        expect(getApplicationAttributes()['android:allowBackup']).toBe('false');
    });

    test('a device transfer, which ignores allowBackup, includes no database', () => {
        const resourceName = getApplicationAttributes()['android:dataExtractionRules'].replace('@', '');
        const rules = readFileSync(`node_modules/expo-secure-store/android/src/main/res/${resourceName}.xml`, 'utf8');

        const transferRules = rules.slice(rules.indexOf('<device-transfer>'));

        expect(transferRules.match(/<include domain="\w+"/g)).toEqual(['<include domain="sharedpref"']);
    });

    test('a release does not allow plain HTTP', () => {
        expect(getApplicationAttributes()).not.toHaveProperty(['android:usesCleartextTraffic']);
    });

    test("AsyncStorage's database may grow to 150 MB", () => {
        expect(android.gradleProperties).toContainEqual({
            type: 'property',
            key: 'AsyncStorage_db_size_in_MB',
            value: '150',
        });
    });

    test('the layout is not mirrored on a right-to-left device', () => {
        const resource = android.strings.resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL');

        expect(resource._).toBe('false');
    });
});

describe('iOS', () => {
    test('the only permission prompts are for location and, in development builds, the local network', () => {
        const promptKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

        expect(promptKeys.sort()).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
    });

    test('AsyncStorage is excluded from backups', () => {
        expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    });

    test('plain HTTP is allowed to local addresses only', () => {
        expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: true,
        });
    });

    test('the passkey domain is an associated domain', () => {
        expect(ios.entitlements).toEqual({
            'com.apple.developer.associated-domains': ['webcredentials:api.example.com'],
        });
    });

    test('an iPad may use all four orientations, as multitasking requires', () => {
        expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    });
});

test("the router's _sitemap screen is disabled", () => {
    expect(config.extra.router.sitemap).toBe(false);
});

test('a release build refuses a server address without HTTPS', async () => {
    await expect(runExpoConfig([], { EXPO_PUBLIC_BACKEND_URL: 'http://localhost:8082' })).rejects.toThrow(
        'EXPO_PUBLIC_BACKEND_URL must start with https://',
    );
});
