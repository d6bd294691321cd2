import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

const CHART_URL = `/chart/${createProfile().id}`;

function renderChart(overrides = {}) {
    return renderApp(CHART_URL, createServicesWithCharts([createProfile(overrides)]));
}

function listTermKeys(testId: string): string[] {
    return within(screen.getByTestId(testId))
        .getAllByTestId(/^term:/)
        .map(({ props }) => props.testID.replace('term:', ''));
}

test('a column offers every reading of its pillar as a term', async () => {
    await renderChart();

    expect(listTermKeys('pillar:hour')).toEqual([
        'pillar.hour',
        'tenGod.hurtingOfficer',
        'stem.癸',
        'branch.未',
        'tenGod.directSeal',
        'basics.hiddenStems',
        'lifeStage.comingOfAge',
        'twelveStar.saddle',
        'napeum.楊柳木',
    ]);
});

test('a row label opens the overview of its row', async () => {
    await renderChart();

    fireEvent.press(within(screen.getByTestId('pillar-board')).getByText('Stage'));

    expect(screen.getByRole('heading', { name: 'Twelve life stages' })).toBeOnTheScreen();
});

test('"Back to now" is hidden while the current periods are selected', async () => {
    await renderChart();

    expect(screen.queryByText('Back to now')).toBeNull();
});

test('a tile names its element', async () => {
    await renderChart();

    expect(within(screen.getByTestId('pillar:hour')).getByTestId('term:stem.癸')).toHaveTextContent('癸Water');
});

test('a void branch says so', async () => {
    // 申 and 酉 are void for a 庚辰 day.
    await renderChart({ birthTime: '16:00' });

    expect(within(screen.getByTestId('pillar:hour')).getByLabelText('Sin, the Monkey, void')).toBeOnTheScreen();
});

test('the years before the first period can be selected', async () => {
    await renderChart();

    fireEvent.press(screen.getByLabelText(/Before the first period/));

    expect(screen.getByLabelText(/^1990, age 0:/)).toBeChecked();
});

test('the monthly row says where term dates end', async () => {
    await renderChart({ birthDate: '2090-05-15' });

    fireEvent.press(screen.getAllByLabelText(/^From age/).at(-1));

    expect(screen.getByText('Term dates and the calendar cover 1900–2100 only.')).toBeOnTheScreen();
});

test('luck stays beside the chart after a restart', async () => {
    const services = await renderChart();
    fireEvent.press(screen.getByLabelText('Luck beside the chart'));
    await act(() => jest.advanceTimersByTimeAsync(0));
    screen.unmount();

    await renderApp(CHART_URL, services);

    expect(screen.getAllByTestId(/^pillar:/)).toHaveLength(7);
});

test('a close call unfolds both results', async () => {
    await renderChart({ birthTime: '14:56' });

    fireEvent.press(screen.getByText('Close call: near an hour boundary'));

    expect(screen.getByLabelText('Hour pillar Gye-Mi, differs')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hour pillar Gap-Sin, differs')).toBeOnTheScreen();
});
