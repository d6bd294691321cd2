import { CHART_BUCKETS } from '@/services/library/bucketFormats';
import { deleteChart } from '@/store/chartsSlice';
import { createMemoryStorage } from '../../support/createMemoryStorage';
import {
    createFileText,
    createId,
    createNote,
    createProfile,
    generateNotes,
    generateProfiles,
    toStorageItems,
} from '../../support/sampleCharts';
import { failWritesTo, openLibrary, openSeededLibrary } from './openLibrary';

const profile = createProfile();
const note = createNote();

describe('a delete', () => {
    const items = toStorageItems([profile], [note]);

    test("that cannot write the chart's bucket loses nothing", async () => {
        const { dispatch, storage } = await openLibrary(failWritesTo(createMemoryStorage(items), 'charts/0'));

        await expect(dispatch(deleteChart(profile.id))).rejects.toThrow('disk full');

        expect(Object.fromEntries(storage.items)).toEqual(items);
    });

    test("that cannot write the notes' bucket is completed by the next start", async () => {
        const storage = createMemoryStorage(items);
        const { dispatch } = await openLibrary(failWritesTo(storage, 'notes/0'));
        await dispatch(deleteChart(profile.id));

        await openLibrary(storage);

        expect(Object.fromEntries(storage.items)).toEqual({});
    });
});

test('a failed import keeps only the notes of the charts that it wrote', async () => {
    const { capacity } = CHART_BUCKETS;
    const profiles = generateProfiles(2 * capacity);
    const notes = generateNotes(profiles);
    const { importText, listNotes } = await openLibrary(failWritesTo(createMemoryStorage(), 'charts/1'));

    await expect(importText(createFileText(profiles, notes))).rejects.toThrow('disk full');

    expect(listNotes()).toEqual(notes.slice(0, capacity));
});

describe('at start, a note without a chart', () => {
    test('is removed', async () => {
        const { storage } = await openSeededLibrary(
            [profile],
            [note, createNote({ id: createId(2), chartId: createId(2) })],
        );

        expect(Object.fromEntries(storage.items)).toEqual(toStorageItems([profile], [note]));
    });

    test.each([
        ['is damaged', { 'charts/0': '{"vers' }],
        ['has a newer version', { 'charts/0': '{"version":2,"records":[]}' }],
        ['has an invalid record', toStorageItems([createProfile({ birthDate: '' })])],
    ])('is kept when a chart bucket %s', async (_description, chartItems) => {
        const { listNotes } = await openSeededLibrary([], [note], chartItems);

        expect(listNotes()).toEqual([note]);
    });

    test('is kept when the chart keys cannot be listed', async () => {
        const storage = createMemoryStorage(toStorageItems([profile], [note]));
        jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));

        const { listProfiles, listNotes } = await openLibrary(storage);

        expect([listProfiles(), listNotes()]).toEqual([[], [note]]);
    });
});
