import * as en from '@/content/translations/en';
import * as ko from '@/content/translations/ko';
import { resolveLanguage } from '@/content/translator';

function listKeys(node, prefix = ''): string[] {
    return Object.entries(node).flatMap(([key, value]) =>
        typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
    );
}

// Korean keys take no plural suffix: Hermes has no Intl.PluralRules, so i18next would request `_one` for a count of 1.
test('Korean has exactly the English keys, without plural suffixes', () => {
    const expectedKeys = new Set(listKeys(en).map((key) => key.replace(/_(one|other)$/, '')));

    expect(listKeys(ko).sort()).toEqual([...expectedKeys].sort());
});

test.each([
    ['system', ['ko', 'en'], 'ko'],
    ['system', ['ja', 'ko'], 'ko'],
    ['system', ['fr', null], 'en'],
    ['en', ['ko'], 'en'],
])('setting %s with device languages %j resolves to %s', (setting, deviceLanguageCodes, expected) => {
    expect(resolveLanguage(setting, deviceLanguageCodes)).toBe(expected);
});
