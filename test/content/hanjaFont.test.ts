import { openSync } from 'fontkit';
import { collectBundledHanja } from '../../tools/font/collectBundledHanja';

test('the hanja font covers all bundled text (fix with `npm run generate:font`)', () => {
    const font = openSync('assets/fonts/NotoSerifKR-Hanja.ttf');
    const bundledHanja = collectBundledHanja();

    const missingHanja = bundledHanja.filter((hanja) => !font.hasGlyphForCodePoint(hanja.codePointAt(0)));

    expect(bundledHanja).toContain('甲');
    expect(missingHanja).toEqual([]);
});
