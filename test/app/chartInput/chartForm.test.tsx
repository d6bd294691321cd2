import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { listRecords } from '@/services/storage/bucketList';
import { createAppStore } from '@/store/appStore';
import { loadCharts } from '@/store/chartsSlice';
import { storedSettings } from '@/store/settingsSlice';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { createId, createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const EDIT_URL = `/edit/${createId(1)}`;
const ANIMATION_TIMEOUT_MS = 1000;

function finishAnimations() {
    return act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

/** Presses the last match, which is the dialog's when one is open. */
async function pressControl(role, name) {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
    await finishAnimations();
}

async function typeText(label, text) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function fillForm() {
    await typeText('Name', 'Example A');
    await pressControl('radio', 'Male');
    await typeText('Birth date', '19900515');
    await typeText('Birth time', '1430');
}

async function readSavedCharts(services) {
    const store = createAppStore(services);
    await Promise.all([store.dispatch(loadCharts()), finishAnimations()]);
    return listRecords(store.getState().charts.buckets);
}

async function createServicesWithDefaults(profiles) {
    const services = createServicesWithCharts(profiles);
    await storedSettings.write(services.storage, { ...DEFAULT_SETTINGS, trueSolar: true, ratHourRule: 'split' });
    return services;
}

describe('a new chart', () => {
    test('previews its pillars and lunar date before the form is complete', async () => {
        await renderApp('/new');

        await typeText('Birth date', '1990. 5. 15.');

        expect(screen.getByRole('button', { name: 'Day pillar Gyeong-Jin' })).toBeOnTheScreen();
        expect(screen.getByText('Lunar 1990-04-21')).toBeOnTheScreen();
    });

    test('takes the defaults from Settings', async () => {
        const services = await renderApp('/new', await createServicesWithDefaults([]));
        await fillForm();

        await pressControl('button', 'Save');

        expect(await readSavedCharts(services)).toMatchObject([{ trueSolar: true, ratHourRule: 'split' }]);
    });

    test('is saved once on a double tap', async () => {
        const services = await renderApp('/new');
        await fillForm();
        const saveButton = screen.getByRole('button', { name: 'Save' });

        await act(async () => {
            fireEvent.press(saveButton);
            fireEvent.press(saveButton);
        });
        await finishAnimations();

        const charts = await readSavedCharts(services);
        expect(charts).toHaveLength(1);
        expect(screen).toHavePathname(`/chart/${charts[0].id}`);
    });

    test('stays in the form after a failed write and can be saved again', async () => {
        const services = await renderApp('/new');
        await fillForm();
        jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

        await pressControl('button', 'Save');
        expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
        await pressControl('button', 'Save');

        expect(await readSavedCharts(services)).toMatchObject([
            { name: 'Example A', birthDate: '1990-05-15', birthTime: '14:30' },
        ]);
    });

    test('shows the error of a half-typed date only after the field loses focus', async () => {
        await renderApp('/new');

        await typeText('Birth date', '1990111');
        expect(screen.queryByRole('alert')).toBeNull();
        fireEvent(screen.getByLabelText('Birth date'), 'blur');

        expect(await screen.findByRole('alert')).toHaveTextContent(/Seven digits/);
    });

    test('takes its date from the picker dialog', async () => {
        const { dateTimePicker } = await renderApp('/new');
        dateTimePicker.openDialog.mockImplementation(({ onChange }) => onChange('1954-03-21'));

        await pressControl('button', 'Pick a date');

        expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('1954-03-21');
    });

    test('explains a skipped clock time', async () => {
        await renderApp('/new');

        await typeText('Birth date', '19880508');
        await typeText('Birth time', '0230');

        expect(screen.getByText(/skipped 02:30.*UTC\+9/)).toBeOnTheScreen();
    });
});

describe('editing', () => {
    test('keeps every field that was not changed', async () => {
        const profile = createProfile({
            birthDate: '2023-11-05',
            birthTime: '01:30',
            secondOccurrence: true,
            longitude: -116.2023137,
            timeZone: 'US/Mountain',
            group: 'Class',
            favourite: true,
        });
        const services = await renderApp(EDIT_URL, await createServicesWithDefaults([profile]));

        await typeText('Name', 'Example B');
        await pressControl('button', 'Save');

        expect(await readSavedCharts(services)).toEqual([
            { ...profile, name: 'Example B', updatedAt: expect.any(String) },
        ]);
    });

    test('removes secondOccurrence once the time is no longer repeated', async () => {
        const profile = createProfile({ birthDate: '1988-10-09', birthTime: '02:30', secondOccurrence: true });
        const services = await renderApp(EDIT_URL, createServicesWithCharts([profile]));

        await typeText('Birth time', '0430');
        await pressControl('button', 'Save');

        expect((await readSavedCharts(services))[0]).not.toHaveProperty('secondOccurrence');
    });

    test('does not ask again about a duplicate that was already accepted', async () => {
        await renderApp(EDIT_URL, createServicesWithCharts([createProfile(), createProfile({ id: createId(2) })]));

        await pressControl('switch', 'True solar time');
        await pressControl('button', 'Save');

        expect(screen).toHavePathname(`/chart/${createId(1)}`);
    });

    test.each([
        ['Delete', 0],
        ['Cancel', 1],
    ])('answering %s to the delete confirmation leaves %d charts', async (answer, expectedCount) => {
        const services = await renderApp(EDIT_URL, createServicesWithCharts([createProfile()]));

        await pressControl('button', 'Delete');
        await pressControl('button', answer);
        await waitFor(() => expect(screen.queryByText('Delete this chart?')).toBeNull());

        expect(await readSavedCharts(services)).toHaveLength(expectedCount);
    });
});

test.each([
    ['Keep editing', '/new'],
    ['Discard', '/settings'],
])('a back action with unsaved changes asks first, and %s leads to %s', async (answer, expectedPathname) => {
    await renderApp('/settings');
    act(() => router.push('/new'));
    await typeText('Name', 'Example A');

    act(() => router.back());
    await finishAnimations();
    await pressControl('button', answer);
    await waitFor(() => expect(screen.queryByText('Discard changes?')).toBeNull());

    expect(screen).toHavePathname(expectedPathname);
});
