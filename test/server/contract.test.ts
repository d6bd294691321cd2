import { emailSchema, signInCodeSchema } from '@contract/auth';
import { chartSnapshotSchema } from '@contract/chartSnapshot';
import { nicknameSchema } from '@contract/members';
import { postBodySchema, postTitleSchema, tagListSchema, tagSchema } from '@contract/posts';
import { countCharacters } from '@contract/text';
import { SNAPSHOT } from './support/requests';

describe('text', () => {
    test.each([
        ['갑자', 2],
        ['갑자'.normalize('NFD'), 2],
        ['𠀀😀', 2],
    ])('%j counts as %d characters', (text, expectedCount) => {
        expect(countCharacters(text)).toBe(expectedCount);
    });

    test('a body keeps its lines, with Windows line ends converted', () => {
        expect(postBodySchema.parse('\uFEFF First\r\n\r\n\tSecond \n')).toBe('First\n\n\tSecond');
    });

    test('a title becomes one line', () => {
        expect(postTitleSchema.parse(' First\r\n\u00A0second\u3000')).toBe('First second');
    });

    test('a body may have emoji sequences', () => {
        expect(postBodySchema.parse('👩‍🏫❤️')).toBe('👩‍🏫❤️');
    });

    test.each([
        [' 가 ', 'too_small'],
        ['\u3164\u200B', 'too_small'],
        ['가'.repeat(81), 'too_big'],
        ['a\0b', 'invalid_format'],
    ])('the title %j has the issue %s', (title, expectedCode) => {
        expect(postTitleSchema.safeParse(title).error?.issues).toMatchObject([{ code: expectedCode }]);
    });
});

describe('combining marks', () => {
    afterEach(() => jest.restoreAllMocks());

    test('30 in a row are accepted', () => {
        expect(postBodySchema.safeParse(`a${'\u0316'.repeat(30)}`).success).toBe(true);
    });

    test.each(Object.entries({ emailSchema, signInCodeSchema, nicknameSchema, postBodySchema, tagSchema }))(
        '%s refuses 31 in a row before normalizing',
        (_name, schema) => {
            const normalizeSpy = jest.spyOn(String.prototype, 'normalize');
            expect(schema.safeParse(`a${'\u0316'.repeat(31)}`).success).toBe(false);
            expect(normalizeSpy).not.toHaveBeenCalled();
        },
    );
});

describe('tags', () => {
    test('they lose a leading #, case and repeats', () => {
        expect(tagListSchema.parse(['#조후', ' 조후 ', '＃Ten Gods'])).toEqual(['조후', 'ten gods']);
    });

    test('a sixth tag is refused', () => {
        expect(tagListSchema.safeParse([...'abcdef']).success).toBe(false);
    });

    test('an oversized list is refused before its elements are parsed', () => {
        expect(tagListSchema.safeParse(Array(1000).fill('')).error?.issues).toMatchObject([{ code: 'too_big' }]);
    });
});

describe('nicknames', () => {
    test.each(['갑목', 'ㅋㅋ', '甲子 Learner_1', '가'.repeat(16)])('%s is accepted', (nickname) => {
        expect(nicknameSchema.parse(nickname)).toBe(nickname);
    });

    test.each([
        '0000',
        '00AD',
        '115F',
        '200B',
        '200D',
        '202E',
        '2800',
        '3164',
        'FE0F',
        'FFFC',
        'FFFF',
        '16FE4',
        '1D159',
        'E0041',
    ])('U+%s is refused', (codePoint) => {
        expect(nicknameSchema.safeParse(`ab${String.fromCodePoint(parseInt(codePoint, 16))}c`).success).toBe(false);
    });
});

describe('chart snapshots', () => {
    const replacePillars = (pillars: object) => ({ ...SNAPSHOT, pillars: { ...SNAPSHOT.pillars, ...pillars } });

    test('a name is optional', () => {
        const snapshots = [SNAPSHOT, { ...SNAPSHOT, name: '예시 A' }];
        expect(snapshots.map((snapshot) => chartSnapshotSchema.parse(snapshot))).toEqual(snapshots);
    });

    test.each([
        ['an extra field', { ...SNAPSHOT, longitude: 127 }],
        ['an extra field among the pillars', replacePillars({ birthDate: '2000-01-01' })],
        ['an extra field in a pillar', replacePillars({ year: { stem: 0, branch: 0, year: 1984 } })],
        ['mixed polarity', replacePillars({ day: { stem: 0, branch: 1 } })],
        ['stem 10', replacePillars({ day: { stem: 10, branch: 0 } })],
        ['branch 12', replacePillars({ day: { stem: 0, branch: 12 } })],
        ['no day pillar', replacePillars({ day: null })],
    ])('one with %s is refused', (_description, snapshot) => {
        expect(chartSnapshotSchema.safeParse(snapshot).success).toBe(false);
    });
});
