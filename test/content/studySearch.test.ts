import { searchStudy } from '@/content/studySearch';
import { GLOSSARY_ENTRIES } from './studyText';

test.each([
    ['천을귀인', 'star.cheoneul'],
    ['ㅊㅇㄱㅇ', 'star.cheoneul'],
    ['천읅', 'star.cheoneul'],
    ['天乙', 'star.cheoneul'],
    ['heavenly noble', 'star.cheoneul'],
    ['도화', 'twelveStar.year'],
    ['day master', 'basics.dayStem'],
    ['12운성', 'basics.lifeStages'],
    ['甲', 'stem.甲'],
    ['대운', 'luck.major'],
])('the best match for %s is %s', (query, expectedKey) => {
    expect(searchStudy(query)[0].entry.key).toBe(expectedKey);
});

test.each(['경진', '경진일주', '경진 일주', '庚辰', 'Gyeong-Jin', 'gyeongjin'])(
    'the best match for %s is its day pillar',
    (query) => {
        expect(searchStudy(query)[0]).toMatchObject({ type: 'dayPillar', sexagenaryIndex: 16 });
    },
);

test('a result found by an alias names that alias', () => {
    expect(searchStudy('peach')[0].matchedAlias).toBe('Peach Blossom');
});

test('a result found by its own name names no alias', () => {
    expect(searchStudy('천을귀')[0].matchedAlias).toBeUndefined();
});

test('every entry is found by each of its three names', () => {
    const missedEntries = GLOSSARY_ENTRIES.filter((entry) =>
        [entry.hanja, entry.title.en, entry.title.ko].some(
            (name) => !searchStudy(name).some((result) => result.entry === entry),
        ),
    );

    expect(missedEntries).toEqual([]);
});
