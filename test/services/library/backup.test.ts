import { estimateNoteBytes, MAX_CHART_COUNT, MAX_FILE_BYTES, MAX_TOTAL_NOTE_BYTES } from '@/services/library/limits';
import { createBackupChunks } from '@/store/backupThunks';
import { saveChart } from '@/store/chartsSlice';
import { saveNote } from '@/store/notesSlice';
import { NOTE_LENGTH } from '@/types/chartNote';
import { GROUP_LENGTH, NAME_LENGTH } from '@/types/chartProfile';
import {
    createFileText,
    createId,
    createNote,
    createProfile,
    generateNotes,
    generateProfiles,
} from '../../support/sampleCharts';
import { failWritesTo, openLibrary, openSeededLibrary } from './openLibrary';

const largestProfile = createProfile({
    name: '😀'.repeat(NAME_LENGTH.max),
    gender: 'female',
    calendarType: 'lunarLeap',
    birthDate: '2023-02-01',
    longitude: -0.0000012345678901234567,
    ratHourRule: 'split',
    timeZone: 'America/Argentina/Buenos_Aires',
    secondOccurrence: true,
    placeId: 'x'.repeat(64),
    group: '😀'.repeat(GROUP_LENGTH.max),
    favourite: true,
});

test('export, wipe and import give back every field of every chart and note', async () => {
    const profiles = [largestProfile, ...generateProfiles(450)];
    const notes = [createNote({ text: '"Quoted" \\ line\n\t둘째 줄' }), ...generateNotes(profiles)];
    const chunks = await (await openSeededLibrary(profiles, notes)).dispatch(createBackupChunks());
    const { importText, storage } = await openLibrary();

    await importText([...chunks].join(''));

    const restarted = await openLibrary(storage);
    expect([restarted.listProfiles(), restarted.listNotes()]).toEqual([profiles, notes]);
});

test('an import never changes a saved chart', async () => {
    const { importText, listProfiles } = await openSeededLibrary([createProfile()]);

    await importText(createFileText([createProfile({ name: 'Changed' })]));

    expect(listProfiles()).toEqual([createProfile()]);
});

test('an import does not restore a note that was deleted from a saved chart', async () => {
    const { importText, listNotes } = await openSeededLibrary([createProfile()]);

    await importText(createFileText([createProfile()], [createNote()]));

    expect(listNotes()).toEqual([]);
});

test('an import restores the notes of a saved chart when the stored ones are unreadable', async () => {
    const { importText, listNotes } = await openSeededLibrary([createProfile()], [], { 'notes/0': '{"vers' });

    await importText(createFileText([createProfile()], [createNote()]));

    expect(listNotes()).toEqual([createNote()]);
});

test('a note that was reported as invalid is imported once it is corrected', async () => {
    const { importText, listNotes } = await openLibrary();
    await importText(createFileText([createProfile()], [createNote({ date: 'Monday' })]));

    await importText(createFileText([createProfile()], [createNote()]));

    expect(listNotes()).toEqual([createNote()]);
});

test('charts saved at every step of an import survive a restart beside the imported ones', async () => {
    const importedProfiles = generateProfiles(1000);
    const { dispatch, importText, storage } = await openLibrary();
    const saves = [];

    await importText(createFileText(importedProfiles), () => {
        saves.push(dispatch(saveChart(createProfile({ id: createId(saves.length) }))));
    });
    await Promise.all(saves);

    expect((await openLibrary(storage)).listProfiles()).toHaveLength(importedProfiles.length + saves.length);
});

test('an id that repeats within the file is skipped, whatever its case', async () => {
    const id = 'abcdef00-0000-4000-a000-000000000000';
    const { importText } = await openLibrary();

    const report = await importText(JSON.stringify([createProfile({ id }), createProfile({ id: id.toUpperCase() })]));

    expect(report).toMatchObject({ addedCount: 1, skippedCount: 1, invalidRows: [] });
});

test.each(['charts/0', 'charts/1', 'notes/0', 'notes/3'])(
    'an import interrupted at %s completes when repeated',
    async (failingKey) => {
        const profiles = generateProfiles(450);
        const notes = generateNotes(profiles);
        const { storage } = await openLibrary();
        const interrupted = await openLibrary(failWritesTo(storage, failingKey));
        await expect(interrupted.importText(createFileText(profiles, notes))).rejects.toThrow('disk full');

        const restarted = await openLibrary(storage);
        await restarted.importText(createFileText(profiles, notes));

        expect([restarted.listProfiles(), restarted.listNotes()]).toEqual([profiles, notes]);
    },
);

test('progress covers validation and then each write', async () => {
    const fractions = [];

    await (
        await openLibrary()
    ).importText(createFileText(generateProfiles(1000)), (fraction) => fractions.push(fraction));

    expect(fractions).toEqual([0.25, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
});

test('a library at its limits exports within the file size limit', () => {
    const chartBytes = Buffer.byteLength(createFileText([largestProfile]));

    expect(MAX_CHART_COUNT * chartBytes + MAX_TOTAL_NOTE_BYTES).toBeLessThan(MAX_FILE_BYTES);
});

test.each(['한', '😀', '"\n\\'])('the size estimate bounds an exported note of %j', (characters) => {
    const notes = [createNote({ text: characters.repeat(500) })];
    const measureFile = (fileNotes) => Buffer.byteLength(createFileText([createProfile()], fileNotes));

    expect(measureFile(notes) - measureFile([])).toBeLessThan(estimateNoteBytes(notes));
});

describe('a library at the chart limit', () => {
    const profiles = generateProfiles(MAX_CHART_COUNT);
    let library;

    beforeAll(async () => {
        library = await openSeededLibrary(profiles);
    });

    test('refuses to save another chart', async () => {
        await expect(library.dispatch(saveChart(createProfile()))).rejects.toMatchObject({ limit: 'charts' });
    });

    test('refuses to import another chart', async () => {
        await expect(library.importText(createFileText([createProfile()]))).rejects.toMatchObject({ limit: 'charts' });
    });

    test('still saves an edit', async () => {
        await library.dispatch(saveChart({ ...profiles[0], name: 'Edited' }));

        expect(library.listProfiles()[0].name).toBe('Edited');
    });
});

describe('a library at the note limit', () => {
    const longNote = createNote({ text: 'a'.repeat(NOTE_LENGTH.max) });
    let library;

    beforeAll(async () => {
        const noteCount = Math.floor(MAX_TOTAL_NOTE_BYTES / estimateNoteBytes([longNote]));
        const notes = Array.from({ length: noteCount }, (_, index) => ({ ...longNote, id: createId(100 + index) }));
        library = await openSeededLibrary([createProfile()], notes);
    });

    test('refuses to save another note', async () => {
        await expect(library.dispatch(saveNote(longNote))).rejects.toMatchObject({ limit: 'notes' });
    });

    test('refuses to import a chart with a note', async () => {
        const text = createFileText([createProfile({ id: createId(2) })], [{ ...longNote, chartId: createId(2) }]);

        await expect(library.importText(text)).rejects.toMatchObject({ limit: 'notes' });
    });
});
