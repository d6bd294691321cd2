import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';

async function searchFor(query) {
    await renderApp('/study');
    fireEvent.press(screen.getByRole('button', { name: 'Search' }));
    fireEvent.changeText(screen.getByRole('searchbox'), query);
}

test('a topic lists its terms', async () => {
    await renderApp('/study');

    fireEvent.press(screen.getByText('Heavenly stems'));

    expect(screen.getByText('Gap, Yang Wood')).toBeOnTheScreen();
});

test('an unknown topic is a missing page', async () => {
    await renderApp('/topic/unknown');

    expect(screen.getByText('Page not found')).toBeOnTheScreen();
});

test('a day pillar opens its own page', async () => {
    await renderApp('/topic/dayPillars');

    fireEvent.press(screen.getByRole('button', { name: 'Gap-Sul day pillar' }));

    expect(screen).toHavePathname('/day-pillar/10');
});

test('a search result names its category', async () => {
    await searchFor('도화');

    expect(screen.getByRole('button', { name: 'Year Star, Twelve spirit stars' })).toBeOnTheScreen();
});

test('a search without results says so', async () => {
    await searchFor('zzzz');

    expect(screen.getByText('No term found')).toBeOnTheScreen();
});

test('About says that the study text is model-written and unreviewed', async () => {
    await renderApp('/settings');

    fireEvent.press(screen.getByText('About Gidung'));

    expect(screen.getByText(/model-written.*No practitioner has reviewed/)).toBeOnTheScreen();
});
