import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const APPLICATION_ID = 'app.gidung';
const BACKGROUND_COLOR = '#1E1E1E';
const LOCATION_PURPOSE = {
    en: 'Gidung reads the direction your phone faces to turn the compass. Your location is not stored or sent.',
    ko: '나침반을 돌리기 위해 휴대폰이 향한 방향을 읽습니다. 위치는 저장하거나 전송하지 않습니다.',
};
const BACKEND_URL = process.env.EXPO_PUBLIC_BACKEND_URL;
const PASSKEY_DOMAIN = process.env.EXPO_PUBLIC_PASSKEY_DOMAIN;

/** Expo's template and the libraries' manifests declare these, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
];

// Android refuses plain HTTP in a release, but iOS would still send the session token to a local address.
if (process.env.NODE_ENV === 'production' && BACKEND_URL && !BACKEND_URL.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_BACKEND_URL must start with https:// in a release build; it is "${BACKEND_URL}"`);
}

/** AsyncStorage caps its Android database at 6 MB by default. A library at its limits needs about 50 MB. */
const withStorageSize: ConfigPlugin = (expoConfig) =>
    withGradleProperties(expoConfig, (gradleConfig) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            '150',
        );
        return gradleConfig;
    });

const config: ExpoConfig = {
    name: 'Gidung',
    slug: 'gidung',
    scheme: 'gidung',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icons/icon.png',
    locales: {
        en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en } },
        ko: {
            ios: { CFBundleDisplayName: '기둥', NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.ko },
            android: { app_name: '기둥' },
        },
    },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        infoPlist: {
            // Keeps the charts out of iCloud backups.
            RCTAsyncStorageExcludeFromBackup: true,
            // A development build reaches Metro and the dev server over plain HTTP.
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        },
        associatedDomains: PASSKEY_DOMAIN ? [`webcredentials:${PASSKEY_DOMAIN}`] : undefined,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APPLICATION_ID,
        // Charts are stored only on the device, so they stay out of Google's automatic backup.
        allowBackup: false,
        blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
        adaptiveIcon: {
            foregroundImage: './assets/icons/adaptive-foreground.png',
            monochromeImage: './assets/icons/adaptive-foreground.png',
            backgroundColor: BACKGROUND_COLOR,
        },
    },
    plugins: [
        ['expo-router', { sitemap: false }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-location',
            {
                locationWhenInUsePermission: LOCATION_PURPOSE.en,
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
            },
        ],
        // On a right-to-left device the layout would mirror, which reverses the order of the pillars.
        ['expo-localization', { supportedLocales: ['en', 'ko'], supportsRTL: false }],
        [
            'expo-splash-screen',
            { image: './assets/splash/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
        ],
    ],
    experiments: { typedRoutes: true },
};

export default withStorageSize(config);
