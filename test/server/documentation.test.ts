import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ERROR_CODES } from '@contract/errors';
import openApi from '../../docs/openapi.json';
import { buildOpenApi } from '../../tools/openapi/buildOpenApi';

const apiGuide = readFileSync(path.join(__dirname, '../../docs/api.md'), 'utf8');

test('docs/openapi.json is current (npm run generate:openapi rewrites it)', async () => {
    expect(openApi).toEqual(await buildOpenApi());
});

test('docs/api.md lists every route', () => {
    const routes = Object.entries(openApi.paths).flatMap(([routePath, operations]) =>
        Object.keys(operations).map((method) => `${method.toUpperCase()} ${routePath}`),
    );
    expect(routes.filter((route) => !apiGuide.includes(`\`${route}\``))).toEqual([]);
});

test('docs/api.md lists every error code', () => {
    expect(ERROR_CODES.filter((code) => !apiGuide.includes(`\`${code}\``))).toEqual([]);
});
