import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { buildOpenApi } from './buildOpenApi';

const OUTPUT_PATH = path.join(__dirname, '../../docs/openapi.json');

async function main(): Promise<void> {
    const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
    await writeFile(OUTPUT_PATH, await format(JSON.stringify(await buildOpenApi()), prettierOptions));
}

void main();
