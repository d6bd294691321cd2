import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { readServerSettings } from '../../server/settings';

const EXAMPLE_ENVIRONMENT = parseEnv(readFileSync(path.join(__dirname, '../../.env.example'), 'utf8'));
const VALID_ENVIRONMENT = { ...EXAMPLE_ENVIRONMENT, AUTH_SECRET: 'x'.repeat(32) };

test('.env.example lacks only the secret', () => {
    expect(() => readServerSettings(EXAMPLE_ENVIRONMENT)).toThrow(/^Missing setting AUTH_SECRET\nSee .env.example.$/);
});

test.each([
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'AUTH_SECRET',
    'PUBLIC_URL',
    'PORT',
    'LOG_LEVEL',
    'TRUSTED_PROXIES',
    'SIGN_IN_LIMIT_PER_IP',
    'WEB_ORIGINS',
    'APPLE_APP_IDS',
    'ANDROID_CERT_FINGERPRINTS',
])('an invalid %s is named, and its value is not', (name) => {
    const readSettings = () => readServerSettings({ ...VALID_ENVIRONMENT, [name]: 'mistyped' });
    expect(readSettings).toThrow(`Invalid setting ${name}`);
    expect(readSettings).not.toThrow('mistyped');
});

test.each([
    ['DATABASE_URL', 'postgres://gidung:12#word@localhost/gidung'],
    ['DATABASE_URL', 'postgres://gidung:pass/word@localhost/gidung'],
    ['SMTP_URL', 'smtps://gidung:pass/word@localhost'],
])('%s=%s is refused, with the advice to encode the password', (name, url) => {
    expect(() => readServerSettings({ ...VALID_ENVIRONMENT, [name]: url })).toThrow(
        new RegExp(`Invalid setting ${name}: .*percent-encoded`),
    );
});

test.each([
    'postgresql://gidung:pass%23word@localhost:5432/gidung?sslmode=verify-full',
    'postgres://gidung@/gidung?host=/var/run/postgresql',
    'postgres:///gidung',
])('DATABASE_URL=%s is accepted', (url) => {
    expect(readServerSettings({ ...VALID_ENVIRONMENT, DATABASE_URL: url }).databaseUrl).toBe(url);
});

test('Android fingerprints need a package name', () => {
    const environment = { ...VALID_ENVIRONMENT, ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':') };
    expect(() => readServerSettings(environment)).toThrow('Missing setting ANDROID_PACKAGE_NAME');
});
