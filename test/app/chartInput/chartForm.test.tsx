import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { storedSettings } from '@/store/settingsSlice';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { createId, createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// A save opens the chart, which takes longer to render than the whole form.
jest.mock('@/components/library/SavedChartLayout/SavedChartLayout', () => () => null);

const EDIT_URL = `/edit/${createId(1)}`;

function flushPromises() {
    return act(() => jest.advanceTimersByTimeAsync(0));
}

/** Finds the control by its text: a query by role and name is slow on this form. */
async function pressControl(text) {
    fireEvent.press(screen.getByText(text));
    await flushPromises();
}

async function answerDialog(title, answer) {
    await pressControl(answer);
    await waitFor(() => expect(screen.queryAllByText(title).length).toBe(0));
}

async function typeText(label, text) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function fillForm() {
    await typeText('Name', 'Example A');
    await pressControl('Male');
    await typeText('Birth date', '19900515');
    await typeText('Birth time', '1430');
}

function readSavedCharts({ storage }) {
    const text = storage.items.get('charts/0');
    return text === undefined ? [] : JSON.parse(text).records;
}

async function createServicesWithDefaults(profiles) {
    const services = createServicesWithCharts(profiles);
    await storedSettings.write(services.storage, { ...DEFAULT_SETTINGS, trueSolar: true, ratHourRule: 'split' });
    return services;
}

describe('a new chart', () => {
    test('says what the empty preview is for', async () => {
        await renderApp('/new');

        expect(screen.getByText(/The four pillars appear here/)).toBeOnTheScreen();
    });

    test('previews its pillars and lunar date before the form is complete', async () => {
        await renderApp('/new');

        await typeText('Birth date', '1990. 5. 15.');

        expect(screen.getByRole('button', { name: 'Day pillar Gyeong-Jin' })).toBeOnTheScreen();
        expect(screen.getByText('Lunar 1990-04-21')).toBeOnTheScreen();
    });

    test('takes the defaults from Settings', async () => {
        const services = await renderApp('/new', await createServicesWithDefaults([]));
        await fillForm();

        await pressControl('Save');

        expect(readSavedCharts(services)).toMatchObject([{ trueSolar: true, ratHourRule: 'split' }]);
    });

    test('is saved once on a double tap', async () => {
        const services = await renderApp('/new');
        await fillForm();
        const saveButton = screen.getByRole('button', { name: 'Save' });

        await act(async () => {
            fireEvent.press(saveButton);
            fireEvent.press(saveButton);
        });
        await flushPromises();

        const charts = readSavedCharts(services);
        expect(charts).toHaveLength(1);
        expect(screen).toHavePathname(`/chart/${charts[0].id}`);
    });

    test('stays in the form after a failed write and can be saved again', async () => {
        const services = await renderApp('/new');
        await fillForm();
        jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

        await pressControl('Save');
        expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
        await pressControl('Save');

        expect(readSavedCharts(services)).toMatchObject([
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

        await act(async () => fireEvent.press(screen.getByLabelText('Pick a date')));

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
        await pressControl('Save');

        expect(readSavedCharts(services)).toEqual([{ ...profile, name: 'Example B', updatedAt: expect.any(String) }]);
    });

    test("says that a lunar date abroad is read on Korea's calendar", async () => {
        const profile = createProfile({ calendarType: 'lunar', longitude: 116.4, timeZone: 'Asia/Shanghai' });

        await renderApp(EDIT_URL, createServicesWithCharts([profile]));

        expect(screen.getByText(/read on Korea's calendar/)).toBeOnTheScreen();
    });

    test('removes secondOccurrence once the time is no longer repeated', async () => {
        const profile = createProfile({ birthDate: '1988-10-09', birthTime: '02:30', secondOccurrence: true });
        const services = await renderApp(EDIT_URL, createServicesWithCharts([profile]));

        await typeText('Birth time', '0430');
        await pressControl('Save');

        expect(readSavedCharts(services)[0]).not.toHaveProperty('secondOccurrence');
    });

    test('does not ask again about a duplicate that was already accepted', async () => {
        await renderApp(EDIT_URL, createServicesWithCharts([createProfile(), createProfile({ id: createId(2) })]));

        await pressControl('Female');
        await pressControl('Save');

        expect(screen).toHavePathname(`/chart/${createId(1)}`);
    });

    test.each([
        ['Delete', 0],
        ['Cancel', 1],
    ])('answering %s to the delete confirmation leaves %d charts', async (answer, expectedCount) => {
        const services = await renderApp(EDIT_URL, createServicesWithCharts([createProfile()]));

        fireEvent.press(screen.getByLabelText('Delete'));
        await answerDialog('Delete this chart?', answer);

        expect(readSavedCharts(services)).toHaveLength(expectedCount);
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
    await answerDialog('Discard changes?', answer);

    expect(screen).toHavePathname(expectedPathname);
});

test('a save that ends after the user has left does not navigate', async () => {
    const { storage } = await renderApp('/settings');
    let finishWrite;
    jest.spyOn(storage, 'setItem').mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
    act(() => router.push('/new'));
    await fillForm();
    await pressControl('Save');
    act(() => router.back());
    await answerDialog('Discard changes?', 'Discard');

    finishWrite();
    await flushPromises();

    expect(screen).toHavePathname('/settings');
});
