import { z } from 'zod';

/** `GET /.well-known/apple-app-site-association`, which iOS reads before it offers a passkey. */
export const appleAssociationSchema = z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) });

/** `GET /.well-known/assetlinks.json`, which Android reads before it offers a passkey. */
export const assetLinksSchema = z.array(
    z.object({
        relation: z.array(z.string()),
        target: z.object({
            namespace: z.string(),
            package_name: z.string(),
            sha256_cert_fingerprints: z.array(z.string()),
        }),
    }),
);
