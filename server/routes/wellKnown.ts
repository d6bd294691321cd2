import { appleAssociationSchema, assetLinksSchema } from '@contract/wellKnown';
import type { Context } from '../rules/context';
import type { Api } from './api';

const ANDROID_RELATIONS = ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'];

export function registerWellKnownRoutes(api: Api, { settings }: Context): void {
    api.get('/.well-known/apple-app-site-association', {
        schema: { summary: 'Name the iOS apps that may use passkeys', response: { 200: appleAssociationSchema } },
        handler: async () => ({ webcredentials: { apps: settings.appleAppIds } }),
    });

    api.get('/.well-known/assetlinks.json', {
        schema: { summary: 'Name the Android app that may use passkeys', response: { 200: assetLinksSchema } },
        async handler() {
            if (!settings.androidPackageName) {
                return [];
            }
            const target = {
                namespace: 'android_app',
                package_name: settings.androidPackageName,
                sha256_cert_fingerprints: settings.androidCertFingerprints,
            };
            return [{ relation: ANDROID_RELATIONS, target }];
        },
    });
}
