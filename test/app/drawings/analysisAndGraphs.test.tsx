import { fireEvent, screen, within } from 'expo-router/testing-library';
import { createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

function renderTab(tabName: string, overrides = {}) {
    const profile = createProfile(overrides);
    return renderApp(`/chart/${profile.id}/${tabName}`, createServicesWithCharts([profile]));
}

describe('Analysis', () => {
    test('the warmth dial reads (2 × 2 + 3 + 3) / 4 for a 巳 month and a 未 hour', async () => {
        await renderTab('analysis');

        expect(screen.getByRole('img', { name: /^Total warmth: Hot \+2\.5,/ })).toBeOnTheScreen();
    });

    test('an unknown hour has no reading', async () => {
        await renderTab('analysis', { birthTime: null });

        expect(screen.getByRole('img', { name: 'Hour branch, warmth: unknown' })).toHaveTextContent('—');
    });

    test('pressing an element on the radar lists the stems behind it', async () => {
        await renderTab('analysis');
        fireEvent.press(screen.getByRole('radio', { name: 'Five elements' }));

        fireEvent.press(screen.getByRole('button', { name: 'Water 12%' }));

        expect(screen.getByTestId('element-sources')).toHaveTextContent(
            /癸Day branch 辰, middle qi0\.3癸Hour stem1\.0$/,
        );
    });

    test('the text alternative of the scene names its setting and motifs', async () => {
        await renderTab('analysis', { birthDate: '2000-01-01', birthTime: null });

        fireEvent.press(screen.getByRole('radio', { name: 'Imagery' }));

        const name = /Winter, hour unknown: Field, Jade forest, Sun, Ink pool, Mountain, Beacon tower\.$/;
        expect(screen.getByRole('img', { name })).toBeOnTheScreen();
    });
});

describe('Graphs', () => {
    test('the day stem 庚 is scored on the major luck branches 午 to 卯', async () => {
        await renderTab('graphs');

        expect(
            screen.getByRole('img', { name: /^Major luck.*Day stem: 6, 9, 10, 10, 5, 4, 2, 3, 1, 3\./ }),
        ).toBeOnTheScreen();
    });

    test('the years before the first period can be selected', async () => {
        await renderTab('graphs');

        fireEvent.press(screen.getByRole('radio', { name: 'Before 7' }));

        expect(within(screen.getByTestId('yearly-graph')).getByText('1990–1996')).toBeOnTheScreen();
    });

    test('with every line off, both graphs say how to show one', async () => {
        await renderTab('graphs', { birthTime: null });

        ['Year stem', 'Month stem', 'Day stem'].forEach((name) =>
            fireEvent.press(screen.getByRole('checkbox', { name })),
        );

        expect(screen.getAllByText(/^Every line is switched off/)).toHaveLength(2);
    });
});
