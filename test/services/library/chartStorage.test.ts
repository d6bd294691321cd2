import { CHART_BUCKETS, NOTE_BUCKETS } from '@/services/library/bucketFormats';
import { createRecoveryChunks } from '@/store/backupThunks';
import { deleteChart, findDuplicateChart, saveChart, setChartLabels } from '@/store/chartsSlice';
import { NOTE_LENGTH } from '@/types/chartNote';
import { createMemoryStorage } from '../../support/createMemoryStorage';
import { createId, createNote, createProfile, generateProfiles, toStorageItems } from '../../support/sampleCharts';
import { createStore, openLibrary, openSeededLibrary } from './openLibrary';

const profile = createProfile();
const otherProfile = createProfile({ id: createId(2), name: 'Example B' });

describe('saving', () => {
    test('concurrent saves across a bucket boundary all survive a restart', async () => {
        const profiles = generateProfiles(CHART_BUCKETS.capacity + 10);
        const { dispatch, storage } = await openLibrary();

        await Promise.all(profiles.map((newProfile) => dispatch(saveChart(newProfile))));

        expect((await openLibrary(storage)).listProfiles()).toEqual(profiles);
    });

    test('a save during start-up keeps the charts that were not read yet', async () => {
        const storage = createMemoryStorage(toStorageItems([profile]));

        await createStore(storage).dispatch(saveChart(otherProfile));

        expect((await openLibrary(storage)).listProfiles()).toEqual([profile, otherProfile]);
    });

    test('an edit writes only the bucket that holds the chart', async () => {
        const profiles = generateProfiles(3 * CHART_BUCKETS.capacity);
        const { dispatch, storage } = await openSeededLibrary(profiles);
        const setItem = jest.spyOn(storage, 'setItem');

        await dispatch(saveChart({ ...profiles[CHART_BUCKETS.capacity], name: 'Edited' }));

        expect(setItem.mock.calls).toEqual([['charts/1', expect.stringContaining('Edited')]]);
    });

    test('concurrent changes to one chart are both kept', async () => {
        const { dispatch, listProfiles } = await openSeededLibrary([profile]);

        await Promise.all([
            dispatch(setChartLabels(profile.id, { group: 'Family' })),
            dispatch(setChartLabels(profile.id, { favourite: true })),
        ]);

        expect(listProfiles()).toMatchObject([{ group: 'Family', favourite: true }]);
    });

    test('a failed write leaves no trace in the next write', async () => {
        const { dispatch, storage, listProfiles } = await openLibrary();
        jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

        await expect(dispatch(saveChart(profile))).rejects.toThrow('disk full');
        await dispatch(saveChart(otherProfile));

        expect(listProfiles()).toEqual([otherProfile]);
    });

    test('a birth that cannot be computed is refused', async () => {
        const { dispatch } = await openLibrary();

        await expect(dispatch(saveChart(createProfile({ birthDate: '1990-02-30' })))).rejects.toThrow(
            'invalidSolarDay',
        );
    });

    test("a bucket of the largest notes is under half of Android's 2 MB row limit", () => {
        const notes = Array.from({ length: NOTE_BUCKETS.capacity }, (_, index) =>
            createNote({ id: createId(index), text: '😀'.repeat(NOTE_LENGTH.max) }),
        );

        expect(Buffer.byteLength(toStorageItems([], notes)['notes/0'])).toBeLessThan(1_000_000);
    });
});

test('deleting a chart deletes its notes and no others', async () => {
    const otherNote = createNote({ id: createId(2), chartId: otherProfile.id });
    const { dispatch, storage } = await openSeededLibrary([profile, otherProfile], [createNote(), otherNote]);

    await dispatch(deleteChart(profile.id));

    expect(Object.fromEntries(storage.items)).toEqual(toStorageItems([otherProfile], [otherNote]));
});

test.each([
    ['the same name and birth', { id: createId(9) }, profile],
    ['the same birth as a lunar date', { id: createId(9), calendarType: 'lunar', birthDate: '1990-04-21' }, profile],
    ['another time', { id: createId(9), birthTime: '14:31' }, undefined],
    ['another name', { id: createId(9), name: 'Example Z' }, undefined],
    ['the chart itself', {}, undefined],
])('findDuplicateChart with %s', async (_description, overrides, expected) => {
    const { dispatch } = await openSeededLibrary([profile]);

    expect(await dispatch(findDuplicateChart(createProfile(overrides)))).toEqual(expected);
});

describe('unreadable data', () => {
    const unreadableRecord = createProfile({ id: createId(3), birthDate: '1990-13-01' });

    test('the charts beside an unreadable record open', async () => {
        const { listProfiles } = await openSeededLibrary([profile, unreadableRecord, otherProfile]);

        expect(listProfiles()).toEqual([profile, otherProfile]);
    });

    test('an unreadable record outlives every other chart of its bucket', async () => {
        const { dispatch, storage } = await openSeededLibrary([profile, unreadableRecord]);

        await dispatch(deleteChart(profile.id));

        expect(JSON.parse(storage.items.get('charts/0')).records).toEqual([unreadableRecord]);
    });

    test.each(['{"version":1,"records":[{"id"', '{"version":2,"records":[]}', ''])(
        'the bucket %j is not overwritten',
        async (text) => {
            const { dispatch, storage } = await openSeededLibrary([], [], { 'charts/0': text });

            await dispatch(saveChart(profile));

            expect(storage.items.get('charts/0')).toBe(text);
        },
    );

    test('a bucket whose read failed opens after a save and a restart', async () => {
        const storage = createMemoryStorage(toStorageItems([profile]));
        const { dispatch } = await openLibrary({ ...storage, getItem: () => Promise.reject(new Error('I/O error')) });

        await dispatch(saveChart(otherProfile));

        expect((await openLibrary(storage)).listProfiles()).toEqual([profile, otherProfile]);
    });

    test('a save is refused when the keys could not be listed', async () => {
        const { dispatch } = await openLibrary({
            ...createMemoryStorage(),
            getAllKeys: () => Promise.reject(new Error('I/O error')),
        });

        await expect(dispatch(saveChart(profile))).rejects.toThrow('got "failed"');
    });

    test('the recovery file holds the stored text and the notes of the unreadable charts', async () => {
        const { dispatch } = await openSeededLibrary([], [createNote()], { 'charts/0': '{"vers' });

        const chunks = await dispatch(createRecoveryChunks());

        expect(JSON.parse(chunks.join(''))).toMatchObject({
            buckets: { 'charts/0': '{"vers' },
            notesWithoutChart: [createNote()],
        });
    });
});

describe('an older backup imported while a bucket could not be read', () => {
    const editedProfile = createProfile({ name: 'Edited after the backup', updatedAt: '2026-06-01T00:00:00.000Z' });
    let storage;
    let impairedLibrary;

    beforeEach(async () => {
        storage = createMemoryStorage(toStorageItems([editedProfile]));
        impairedLibrary = await openLibrary({ ...storage, getItem: () => Promise.reject(new Error('I/O error')) });
        await impairedLibrary.importText(JSON.stringify([profile]));
    });

    test('does not hide the newer original after a restart', async () => {
        expect((await openLibrary(storage)).listProfiles()).toEqual([editedProfile]);
    });

    test('replaces the original once it has been edited', async () => {
        const latestProfile = createProfile({ name: 'Edited after the import', updatedAt: '2026-07-01T00:00:00.000Z' });

        await impairedLibrary.dispatch(saveChart(latestProfile));

        expect((await openLibrary(storage)).listProfiles()).toEqual([latestProfile]);
    });

    test('does not bring the chart back after it is deleted', async () => {
        await (await openLibrary(storage)).dispatch(deleteChart(profile.id));

        expect((await openLibrary(storage)).listProfiles()).toEqual([]);
    });
});
