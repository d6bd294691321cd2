import { computePillars } from '@/engine';
import { createChartSearch } from '@/services/library/chartSearch';
import { queryCharts } from '@/services/library/queryCharts';
import { planAppend } from '@/services/storage/bucketList';
import { createId, createNote, createProfile, generateNotes, generateProfiles } from '../../support/sampleCharts';

function toBuckets(records) {
    return planAppend([], records, 7).reverse();
}

function listSortedProfiles(profiles, query) {
    return queryCharts(toBuckets(profiles), { isMatch: () => true, limit: 50, ...query }).map((entry) => entry.profile);
}

function searchProfiles(query, profiles, notes) {
    const { candidateBuckets, isMatch } = createChartSearch(query, toBuckets(profiles), toBuckets(notes));
    return queryCharts(candidateBuckets, { isMatch, sort: 'recent', limit: 1000 }).map((entry) => entry.profile);
}

describe('search', () => {
    const profiles = [
        createProfile({ id: createId(1), name: '김예시' }),
        createProfile({ id: createId(2), name: 'Example B', birthDate: '1988-07-01', birthTime: '10:30' }),
        createProfile({ id: createId(3), name: 'Example C', calendarType: 'lunar', birthDate: '1999-11-25' }),
    ];
    const notes = [createNote({ chartId: createId(3), text: 'Met in class. Asked about a Move\nabroad' })];

    test.each([
        ['예시', ['김예시']],
        ['ㄱㅇㅅ', ['김예시']],
        ['김옛', ['김예시']],
        ['김예시'.normalize('NFD'), ['김예시']],
        [' EXAMPLE ', ['Example C', 'Example B']],
        ['example b', ['Example B']],
        ['1990', ['김예시']],
        ['900515', ['김예시']],
        ['1990. 5. 15.', ['김예시']],
        ['1988년 7월', ['Example B']],
        ['1999년 1월', []],
        ['1999-11-25', ['Example C']],
        ['2000-01-01', ['Example C']],
        ['庚辰', ['김예시']],
        ['정사', ['Example B']],
        ['Jeong-Sa', ['Example B']],
        ['戊', ['Example C']],
        ['정', []],
        ['a move', ['Example C']],
        ['.*', []],
        ['경진일주', ['김예시']],
        ['김 1990', ['김예시']],
        ['김 1988', []],
        ['1990. 5. 15. ㄱㅇㅅ', ['김예시']],
        ['example 1999년 11월', ['Example C']],
        ['example 1999년 1월', []],
        ['example 丁巳', ['Example B']],
        ['abroad class', ['Example C']],
    ])('%j finds %j', (query, expectedNames) => {
        expect(searchProfiles(query, profiles, notes).map(({ name }) => name)).toEqual(expectedNames);
    });

    test('a match in a note is shown as a one-line excerpt that starts with a whole word', () => {
        const { isMatch, getNoteExcerpt } = createChartSearch('example move', toBuckets(profiles), toBuckets(notes));
        const [entry] = queryCharts(toBuckets(profiles), { isMatch, sort: 'recent', limit: 1 });

        expect(getNoteExcerpt(entry)).toBe('…about a Move abroad');
    });
});

describe('search over many buckets', () => {
    const profiles = generateProfiles(300);
    const notes = generateNotes(profiles);

    test.each(['황', '1977', '대운이', 'class.', '황 상담'])('%j finds the same charts as a full scan', (query) => {
        const expected = profiles.filter(({ name, birthDate }, index) =>
            query.split(' ').every((word) => `${name} ${birthDate} ${notes[index].text}`.includes(word)),
        );

        expect(expected).not.toEqual([]);
        expect(searchProfiles(query, profiles, [...notes].reverse())).toEqual(expected.reverse());
    });

    test('only the bucket with the matching note is a candidate', () => {
        const note = createNote({ chartId: profiles[0].id, text: 'Moved abroad' });

        const { candidateBuckets } = createChartSearch('abroad', toBuckets(profiles), toBuckets([...notes, note]));

        expect(candidateBuckets.map(({ index }) => index)).toEqual([0]);
    });

    test('a word does not match across two notes', () => {
        const adjacentNotes = [
            { ...notes[0], text: 'ab' },
            { ...notes[1], text: 'road' },
        ];

        expect(searchProfiles('abroad', profiles, adjacentNotes)).toEqual([]);
    });

    test('a note that is longer in lower case does not shift a match to the next note', () => {
        const adjacentNotes = [
            { ...notes[0], text: 'İZMİR İLİ q' },
            { ...notes[1], text: 'Second visit' },
        ];

        expect(searchProfiles('q', profiles, adjacentNotes)).toEqual([profiles[0]]);
    });
});

describe('sort', () => {
    const comparators = {
        recent: () => 0,
        name: (first, second) => first.name.localeCompare(second.name, 'ko'),
        birth: (first, second) => computePillars(first).birthInstant - computePillars(second).birthInstant,
    };

    describe.each(Object.keys(comparators))('by %s', (sort) => {
        test.each([1, 20, 1000])('the first %i results equal those of a full sort', (limit) => {
            const profiles = generateProfiles(300);
            const isMale = ({ gender }) => gender === 'male';
            const expected = profiles.filter(isMale).reverse().sort(comparators[sort]).slice(0, limit);

            expect(listSortedProfiles(profiles, { isMatch: (entry) => isMale(entry.profile), sort, limit })).toEqual(
                expected,
            );
        });
    });

    test('numbers in names sort by value', () => {
        const profiles = ['Case 10', 'case 2', 'Case 1'].map((name, index) =>
            createProfile({ id: createId(index), name }),
        );

        expect(listSortedProfiles(profiles, { sort: 'name' }).map(({ name }) => name)).toEqual([
            'Case 1',
            'case 2',
            'Case 10',
        ]);
    });
});
