import { createSearchText, rankMatch } from '@/content/searchText';

function rankText(text, query) {
    return rankMatch(createSearchText(text), createSearchText(query));
}

test.each(['ㅊ', '처', '천', '천ㅇ', '천으', '천을', '천읅', '천을구', '천을귀', '천을귕', '천을귀이', '천을귀인'])(
    'the keyboard state %s matches 천을귀인',
    (query) => {
        expect(rankText('천을귀인', query)).not.toBeNull();
    },
);

test.each([
    ['initial consonants', '천을귀인', 'ㅊㅇㄱㅇ'],
    ['initial consonants that the keyboard joined', '겁살', 'ㄳ'],
    ['another case and spacing', 'Heavenly Noble', ' heavenlyNOBLE '],
    ['a query without diacritics', 'São Paulo', 'sao'],
    ['a typographic apostrophe', "Officials' Academy", 'officials’ a'],
    ['a compatibility hanja', '金輿', '\uF90A'],
    ['decomposed hangul', '서울', '서울'.normalize('NFD')],
    ['an empty query', '서울', ''],
])('matches %s', (_, text, query) => {
    expect(rankText(text, query)).not.toBeNull();
});

test.each([
    ['a final consonant', '천을', 'ㄴ'],
    ['another syllable', '천을귀인', '철'],
    ['a regular expression', 'Peer', '.*'],
])('does not match %s', (_, text, query) => {
    expect(rankText(text, query)).toBeNull();
});

test('ranks an exact match, a prefix, a later word and a substring in that order', () => {
    const texts = ['Separation', 'The rat', 'Rat hour', 'Rat'];

    texts.sort((first, second) => rankText(first, 'rat') - rankText(second, 'rat'));

    expect(texts).toEqual(['Rat', 'Rat hour', 'The rat', 'Separation']);
});
