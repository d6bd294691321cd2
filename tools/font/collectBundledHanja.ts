import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLED_TEXT_DIRECTORIES = ['assets/data', 'src'];

/** Every distinct hanja in the app's source and data, in code point order. */
export function collectBundledHanja(): string[] {
    const filePaths = BUNDLED_TEXT_DIRECTORIES.flatMap((directory) =>
        readdirSync(directory, { recursive: true, encoding: 'utf8' })
            .filter((name) => /\.(json|tsx?)$/.test(name))
            .map((name) => path.join(directory, name)),
    );
    const hanja = filePaths.flatMap((filePath) => readFileSync(filePath, 'utf8').match(/\p{Script=Han}/gu) ?? []);
    return [...new Set(hanja)].sort();
}
