import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { createId, createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

// 己卯 丙子 戊午, against Example A's 庚午 辛巳 庚辰 癸未.
const SECOND_PROFILE = createProfile({ id: createId(2), name: 'Example B', birthDate: '2000-01-01', birthTime: null });
const CLOCK_POLL_INTERVAL_MS = 5000;

async function renderCompare(otherProfiles) {
    await renderApp(`/compare/${createId(1)}`, createServicesWithCharts([createProfile(), ...otherProfiles]));
}

async function renderTwoCharts() {
    await renderCompare([SECOND_PROFILE]);
    fireEvent.press(await screen.findByRole('button', { name: 'Choose a chart' }));
    fireEvent.press(await screen.findByText('Example B'));
}

async function setClock(isoTime: string) {
    jest.setSystemTime(new Date(isoTime));
    await act(() => jest.advanceTimersByTimeAsync(CLOCK_POLL_INTERVAL_MS));
}

test('the only chart offers to create another', async () => {
    await renderCompare([]);

    fireEvent.press(await screen.findByRole('button', { name: 'New Chart' }));

    expect(screen).toHavePathname('/new');
});

test("each day stem's ten god is seen from the other", async () => {
    await renderTwoCharts();

    expect(within(screen.getByLabelText('Seen from Example A')).getByText('Indirect Seal')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Seen from Example B')).getByText('Eating God')).toBeOnTheScreen();
});

test('an unknown hour forms no relations', async () => {
    await renderTwoCharts();

    expect(screen.getByLabelText('Six harmony: Example A Hour pillar; Example B Day pillar')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Example B .*Hour pillar/)).toBeNull();
});

test.each([
    ['2027-01-20T00:00Z', 'Gap-Sin, 2017–2026, From age 27, Now'],
    ['2027-02-20T00:00Z', 'Eul-Yu, 2027–2036, From age 37, Now'],
])('the current period changes at the Start of Spring: %s', async (now, expectedLabel) => {
    await renderTwoCharts();

    await setClock(now);

    const periods = within(screen.getByLabelText('Major luck of Example A'));
    expect(periods.getByLabelText(/Now$/)).toHaveAccessibleName(expectedLabel);
});

test('in the last period, the last two periods are compared', async () => {
    await renderCompare([]);
    fireEvent.press(await screen.findByRole('radio', { name: 'Two luck periods' }));

    await setClock('2090-06-01T00:00Z');

    expect(screen.getByLabelText('First period: 2077–2086')).toBeOnTheScreen();
    expect(screen.getByLabelText('Second period: 2087–2096')).toBeOnTheScreen();
});
