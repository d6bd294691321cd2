import fontLicences from '@assets/data/fontLicences.json';
import { readFileSync } from 'node:fs';

const HORIZONTAL_RULE_PATTERN = /-{5,}/g;

test.each([
    ['Pretendard', 'assets/fonts/Pretendard-OFL.txt'],
    ['Noto Serif KR', 'assets/fonts/NotoSerifKR-OFL.txt'],
])('About shows the whole licence of %s', (fontName, licencePath) => {
    const expectedText = readFileSync(licencePath, 'utf8')
        .replace(HORIZONTAL_RULE_PATTERN, '')
        .replace(/\s+/g, ' ')
        .trim();

    expect(fontLicences.find(({ font }) => font === fontName).paragraphs.join(' ')).toBe(expectedText);
});
