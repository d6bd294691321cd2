import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { collectBundledHanja } from './collectBundledHanja';

const SOURCE_PATH = require.resolve('@expo-google-fonts/noto-serif-kr/700Bold/NotoSerifKR_700Bold.ttf');
const OUTPUT_PATH = 'assets/fonts/NotoSerifKR-Hanja.ttf';

async function generateHanjaFont() {
    const hanja = collectBundledHanja();
    const subset = await subsetFont(await readFile(SOURCE_PATH), hanja.join(''), { targetFormat: 'sfnt' });
    await writeFile(OUTPUT_PATH, subset);
    console.log(`${OUTPUT_PATH}: ${hanja.length} hanja, ${subset.length} bytes`);
}

void generateHanjaFont();
