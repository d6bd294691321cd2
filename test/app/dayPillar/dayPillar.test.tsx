import { fireEvent, screen, within } from 'expo-router/testing-library';
import { storedSettings } from '@/store/settingsSlice';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

async function renderDayPillarTab(profileOverrides = {}, settings = {}) {
    const profile = createProfile(profileOverrides);
    const services = createServicesWithCharts([profile]);
    await storedSettings.write(services.storage, { ...DEFAULT_SETTINGS, ...settings });
    await renderApp(`/chart/${profile.id}/day-pillar`, services);
}

test.each([
    ['year', 'month'],
    ['day', 'canopy'],
])('on the %s basis, a 辰 day in a 午 year has the %s star', async (twelveStarBasis, expected) => {
    await renderDayPillarTab({}, { twelveStarBasis });

    expect(screen.getByTestId(`term:twelveStar.${expected}`)).toBeOnTheScreen();
});

test('the Tang chart is counted from the lunar date', async () => {
    await renderDayPillarTab({ calendarType: 'lunar', birthDate: '1974-07-26', birthTime: '12:00' });

    const expectedStars = { Year: 'Authority', Month: 'Solitude', Day: 'Blade', Hour: 'Breakage' };
    for (const [position, expected] of Object.entries(expectedStars)) {
        expect(within(screen.getByLabelText(`${position} star`)).getByText(expected)).toBeOnTheScreen();
    }
});

test('the Tang chart has no hour star when the hour is unknown', async () => {
    await renderDayPillarTab({ birthTime: null });

    expect(within(screen.getByLabelText('Hour star')).getByText('—')).toBeOnTheScreen();
});

test('stepping back from the first pillar shows the sixtieth', async () => {
    await renderApp('/day-pillar/0');

    fireEvent.press(screen.getByLabelText('Previous pillar'));

    expect(screen.getByText('癸亥 day')).toBeOnTheScreen();
});

test.each(['60', '1.5', 'first'])('the index "%s" is not found', async (index) => {
    await renderApp(`/day-pillar/${index}`);

    expect(screen.getByText('Page not found')).toBeOnTheScreen();
});
