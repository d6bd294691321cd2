import { fireEvent, screen } from 'expo-router/testing-library';
import { createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

const PROFILE = createProfile();
const RECOVERY_TITLE = 'Something went wrong';

/** A component throws when it renders this text. */
let mockFailingText = null;

jest.mock('@/components/ui/AppText/AppText', () => {
    const AppText = jest.requireActual('@/components/ui/AppText/AppText').default;
    return function FailingText(props) {
        if (mockFailingText !== null && props.children === mockFailingText) {
            throw new Error('Simulated render error');
        }
        return <AppText {...props} />;
    };
});

function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
}

async function renderWithFailingText(url, text) {
    mockFailingText = text;
    await renderApp(url, createServicesWithCharts([PROFILE]));
}

describe('after a render error', () => {
    beforeEach(() => {
        // React logs every error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementation(() => {});
    });

    afterEach(() => {
        mockFailingText = null;
        console.error.mockRestore();
    });

    test('Go to Charts leaves a failing screen that was opened from the list', async () => {
        await renderWithFailingText('/', 'Study reference only; no fortune readings');
        pressButton(new RegExp(`^${PROFILE.name}`));
        expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();

        pressButton('Go to Charts');

        expect(await screen.findByRole('heading', { name: 'Charts' })).toBeOnTheScreen();
    });

    test('Go to Charts leaves a failing screen that a link opened', async () => {
        await renderWithFailingText('/settings', 'Settings');

        pressButton('Go to Charts');

        expect(await screen.findByRole('heading', { name: 'Charts' })).toBeOnTheScreen();
    });

    test('Go to Charts closes a failing Concept Sheet', async () => {
        await renderWithFailingText('/new', 'See also');
        fireEvent.press(screen.getByTestId('term:time.leapMonth'));

        fireEvent.press(await screen.findByRole('button', { name: 'Go to Charts' }));

        expect(await screen.findByRole('heading', { name: 'Charts' })).toBeOnTheScreen();
    });

    test('Go to Charts renders the list again when the list itself failed', async () => {
        await renderWithFailingText('/', 'Charts');
        mockFailingText = null;

        pressButton('Go to Charts');

        expect(await screen.findByRole('heading', { name: 'Charts' })).toBeOnTheScreen();
    });
});

test.each([
    ['/no/such/page', 'Page not found'],
    ['/topic/unknown', 'Page not found'],
    ['/day-pillar/60', 'Page not found'],
    [`/chart/${PROFILE.id}`, 'Chart not found'],
    [`/chart/${PROFILE.id}/compass`, 'Chart not found'],
    [`/edit/${PROFILE.id}`, 'Chart not found'],
    [`/notes/${PROFILE.id}`, 'Chart not found'],
    [`/compare/${PROFILE.id}`, 'Chart not found'],
])('the dead link %s says "%s" and leads home', async (url, expectedTitle) => {
    await renderApp(url);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();

    pressButton('Go to Charts');

    expect(await screen.findByText('No charts yet')).toBeOnTheScreen();
});
