import { z } from 'zod';

const PASSWORD_HINT = 'with any # / ? or % in the password percent-encoded';

function isDatabaseUrl(url: string): boolean {
    // Unlike the URL standard, PostgreSQL allows an empty host after the user name.
    return /^postgres(ql)?:\/\/[^#]*$/.test(url) && URL.canParse(url.replace('@/', '@localhost/'));
}

function createListSchema(itemSchema: z.ZodType<string, string>) {
    return z
        .string()
        .default('')
        .transform((list) => list.split(/[\s,]+/).filter(Boolean))
        .pipe(z.array(itemSchema));
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
export const portSchema = z.coerce.number('must be a port number').int().min(0).max(65535);
export const databaseUrlSchema = z.string().refine(isDatabaseUrl, `must be a postgres:// URL, ${PASSWORD_HINT}`);

const appEnvironmentSchema = z.object({
    AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
    PUBLIC_URL: httpUrlSchema,
    WEB_ORIGINS: createListSchema(httpUrlSchema.transform((url) => new URL(url).origin)),
    TRUSTED_PROXIES: createListSchema(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
    ),
    SIGN_IN_LIMIT_PER_IP: z.coerce.number().int().positive().default(300),
    APPLE_APP_IDS: createListSchema(z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must list <team id>.<bundle id>')),
    ANDROID_PACKAGE_NAME: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: createListSchema(
        z
            .string()
            .toUpperCase()
            .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must list SHA-256 fingerprints as colon-separated hex'),
    ),
    LOG_LEVEL: z.enum(['debug', 'info', 'error', 'silent']).default('info'),
});

const serverEnvironmentSchema = appEnvironmentSchema
    .extend({
        DATABASE_URL: databaseUrlSchema,
        SMTP_URL: z.url({ protocol: /^smtps?$/, error: `must be an smtp:// or smtps:// URL, ${PASSWORD_HINT}` }),
        MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
        PORT: portSchema,
        HOST: z.string().default('0.0.0.0'),
    })
    .refine((variables) => variables.ANDROID_CERT_FINGERPRINTS.length === 0 || variables.ANDROID_PACKAGE_NAME, {
        path: ['ANDROID_PACKAGE_NAME'],
    });

type Environment = Record<string, string | undefined>;

/** Treats an empty variable as unset. The error names every bad setting, and never quotes a value. */
export function parseEnvironment<Variables>(schema: z.ZodType<Variables>, environment: Environment): Variables {
    const variables = Object.fromEntries(
        Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    );
    const result = schema.safeParse(variables);
    if (!result.success) {
        const messages = result.error.issues.map((issue) => {
            const name = String(issue.path[0]);
            return variables[name] === undefined
                ? `Missing setting ${name}`
                : `Invalid setting ${name}: ${issue.message}`;
        });
        throw new Error(`${messages.join('\n')}\nSee .env.example.`);
    }
    return result.data;
}

/** The settings that the routes and rules use, whichever store and mailer they run on. */
export function readAppSettings(environment: Environment) {
    const variables = parseEnvironment(appEnvironmentSchema, environment);
    return {
        authSecret: variables.AUTH_SECRET,
        publicUrl: variables.PUBLIC_URL,
        webOrigins: variables.WEB_ORIGINS,
        trustedProxies: variables.TRUSTED_PROXIES,
        signInLimitPerIp: variables.SIGN_IN_LIMIT_PER_IP,
        appleAppIds: variables.APPLE_APP_IDS,
        androidPackageName: variables.ANDROID_PACKAGE_NAME,
        androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
        logLevel: variables.LOG_LEVEL,
    };
}
export type AppSettings = ReturnType<typeof readAppSettings>;

export function readServerSettings(environment: Environment) {
    const variables = parseEnvironment(serverEnvironmentSchema, environment);
    return {
        ...readAppSettings(environment),
        databaseUrl: variables.DATABASE_URL,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        host: variables.HOST,
        port: variables.PORT,
    };
}
