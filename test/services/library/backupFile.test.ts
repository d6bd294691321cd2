import { createTranslator } from '@/content/translator';
import { describeProblem } from '@/services/backup/describeProblem';
import { readBackupRows } from '@/services/backup/readBackupRows';
import { validateRows } from '@/services/backup/validateRows';
import { MAX_CHART_COUNT } from '@/services/library/limits';
import { createFileText, createNote, createProfile } from '../../support/sampleCharts';

const profile = createProfile({ name: '예시 A' });
const exportText = createFileText([profile], [createNote({ text: 'A "quoted" ]} note' })]);

function parseFile(content) {
    return validateRows(readBackupRows(Buffer.from(content)), () => {});
}

function createArrayText(overrides) {
    return JSON.stringify([{ ...profile, ...overrides }]);
}

test.each([
    ['a bare array', createArrayText({})],
    ['a byte-order mark', `\uFEFF${exportText}`],
    ['CRLF and indentation', JSON.stringify(JSON.parse(exportText), null, '\t').replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify([Object.fromEntries(Object.entries(profile).reverse())])],
    ['decomposed hangul', exportText.normalize('NFD')],
    ['unknown keys', createArrayText({ colour: 'red' })],
    ['seconds in birthTime', createArrayText({ birthTime: '14:30:00' })],
    ['an offset in a timestamp', createArrayText({ createdAt: '2026-01-01T09:00:00+09:00' })],
    ['a PostgreSQL timestamp', createArrayText({ updatedAt: '2026-01-01 00:00:00.000000+00' })],
    ['blank optional fields', createArrayText({ timeZone: null, group: '', favourite: null, notes: null })],
])('a file with %s gives the same chart', async (_description, text) => {
    const { profiles, invalidRows } = await parseFile(text);

    expect({ profiles, invalidRows }).toEqual({ profiles: [profile], invalidRows: [] });
});

test.each([
    ['empty', ' \r\n'],
    ['utf16', Buffer.from(`\uFEFF${exportText}`, 'utf16le')],
    ['utf16', Buffer.from(exportText, 'utf16le').swap16()],
    ['notUtf8', Buffer.from('[{"name":"\xBF\xB9\xBD\xC3"}]', 'latin1')],
    ['archive', 'PK\x03\x04'],
    ['table', 'name,birthDate\nExample A,1990-05-15'],
    ['notJson', '<!doctype html><p>Sign in, then download</p>'],
    ['malformedJson', '[{"name":"[",}]'],
    ['notBackup', '{"settings":{}}'],
    ['newerVersion', '{"format":"gidung-charts","version":2}'],
    ['tooManyRows', JSON.stringify(Array(MAX_CHART_COUNT + 1).fill({}))],
])('a file is refused as %s', (expectedCode, content) => {
    expect(() => parseFile(content)).toThrow(expectedCode);
});

test('an export cut at any byte is refused as truncated', () => {
    const bytes = Buffer.from(exportText.trim());

    for (let length = 1; length < bytes.length; length++) {
        expect(() => parseFile(bytes.subarray(0, length))).toThrow('truncated');
    }
});

test.each([
    [{ id: undefined }, 'id: is missing'],
    [{ name: '가'.repeat(31) }, 'name: must be text of 1 to 30 characters'],
    [{ name: '예\uFFFD' }, 'name: has a broken or control character'],
    [{ gender: 'M' }, 'gender: must be male or female'],
    [{ birthDate: 19900515 }, 'birthDate: must be a date such as "1990-05-15"'],
    [{ birthDate: '1899-12-31' }, 'birthDate: must be from 1900-01-01 to 2100-12-31'],
    [{ calendarType: 'lunarLeap', birthDate: '2023-01-05' }, 'birthDate: the leap month of 2023 is month 2, not 1'],
    [{ birthTime: '24:00' }, 'birthTime: must be from "00:00" to "23:59", or null'],
    [{ timeZone: 'constructor' }, 'timeZone: must be a zone name such as Asia/Seoul'],
    [{ createdAt: '2026-02-30T00:00:00Z' }, 'createdAt: must be a time such as 2027-01-15T09:30:00Z'],
])('a row with %j is reported as %j', async (overrides, expectedReason) => {
    const t = createTranslator('en').getFixedT(null, 'backup');

    const { invalidRows } = await parseFile(createArrayText(overrides));

    expect(invalidRows[0].problems.map((problem) => describeProblem(t, problem))).toEqual([expectedReason]);
});

test('an invalid row does not exclude the rows after it', async () => {
    expect(await parseFile(JSON.stringify([null, profile]))).toMatchObject({
        profiles: [profile],
        invalidRows: [{ rowNumber: 1, problems: [{ type: 'notObject' }] }],
    });
});

test('an invalid note makes its whole chart invalid', async () => {
    expect(await parseFile(createArrayText({ notes: [createNote(), createNote({ date: 'Monday' })] }))).toMatchObject({
        profiles: [],
        notes: [],
        invalidRows: [{ rowNumber: 1, noteNumber: 2, problems: [{ type: 'invalid', field: 'date' }] }],
    });
});
