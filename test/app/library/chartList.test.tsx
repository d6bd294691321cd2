import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createId, createNote, createProfile, generateProfiles } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

const profile = createProfile();

function suspendRead(storage, suspendedKey) {
    const { getItem } = storage;
    storage.getItem = (key) => (key === suspendedKey ? new Promise(() => {}) : getItem(key));
}

describe('Chart List', () => {
    test('a row shows the name, birth, gender and day pillar', async () => {
        await renderApp('/', createServicesWithCharts([profile]));

        expect(screen.getByRole('button', { name: /^Example A/ })).toHaveTextContent(
            'Example A1990-05-15 14:30 · Male庚辰',
        );
    });

    test('"No charts yet" is not shown while the charts are being read', async () => {
        const services = createServicesWithCharts([profile]);
        suspendRead(services.storage, 'charts/0');

        await renderApp('/', services);

        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
        expect(screen.queryByText('No charts yet')).toBeNull();
    });

    test('the newest charts are shown before the oldest are read', async () => {
        const services = createServicesWithCharts([...generateProfiles(300), profile]);
        suspendRead(services.storage, 'charts/0');

        await renderApp('/', services);

        expect(screen.getByText('Example A')).toBeOnTheScreen();
    });

    test('the chosen sort survives a restart', async () => {
        const newerProfile = createProfile({ id: createId(2), name: 'Example B' });
        const services = await renderApp('/', createServicesWithCharts([profile, newerProfile]));
        fireEvent.press(screen.getByLabelText('Sort'));
        fireEvent.press(screen.getByText('Name'));
        await waitFor(() => expect(services.storage.items.has('settings')).toBe(true));
        screen.unmount();

        await renderApp('/', services);

        expect(screen.getAllByText(/^Example/)[0]).toHaveTextContent('Example A');
    });

    test('a failed read can be retried', async () => {
        const services = createServicesWithCharts([profile]);
        const getAllKeys = jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
        await renderApp('/', services);
        getAllKeys.mockRestore();

        fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

        expect(await screen.findByText('Example A')).toBeOnTheScreen();
    });

    test('an unreadable record is reported instead of "No charts yet"', async () => {
        await renderApp('/', createServicesWithCharts([createProfile({ birthDate: '' })]));

        expect(screen.getByText("1 saved record can't be read.")).toBeOnTheScreen();
        expect(screen.queryByText('No charts yet')).toBeNull();
    });

    test('a link to an unknown chart says so', async () => {
        await renderApp(`/chart/${createId(9)}`, createServicesWithCharts([profile]));

        expect(screen.getByText('Chart not found')).toBeOnTheScreen();
    });
});

describe('notes', () => {
    const editorUrl = `/notes/${profile.id}/edit?noteId=${createNote().id}`;

    test('a failed write says so and keeps the text', async () => {
        const { storage } = await renderApp(editorUrl, createServicesWithCharts([profile], [createNote()]));
        jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
        fireEvent.changeText(screen.getByLabelText('Note'), 'Second visit');

        fireEvent.press(screen.getByRole('button', { name: 'Save' }));

        expect(await screen.findByText(/The note couldn't be saved/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Second visit');
    });

    test.each([
        ['Date', /Enter a real date/, '20260230'],
        ['Note', /Write the note first/, ' '],
        ['Note', /this one has 2,001/, '가'.repeat(2001)],
    ])('the field %s shows the error %s', async (label, expectedError, text) => {
        await renderApp(editorUrl, createServicesWithCharts([profile], [createNote()]));
        fireEvent.changeText(screen.getByLabelText(label), text);

        fireEvent.press(screen.getByRole('button', { name: 'Save' }));

        expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    });
});

test('an oversized import names the limit', async () => {
    const { files } = await renderApp('/settings');
    files.pickFile.mockResolvedValue({ status: 'tooLarge' });

    fireEvent.press(screen.getByText('Import charts'));

    expect(await screen.findByText('This file is larger than the limit of 60 MB.')).toBeOnTheScreen();
});
