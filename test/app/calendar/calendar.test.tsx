import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { defineHolidayCache, getHolidayCacheKey } from '@/services/holidays/holidayCache';
import { createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

const CALENDAR_URL = `/chart/${createProfile().id}/calendar`;

function renderLuckCalendar(query: string, profileOverrides = {}) {
    return renderApp(`${CALENDAR_URL}?${query}`, createServicesWithCharts([createProfile(profileOverrides)]));
}

function getHourLabels() {
    return screen.getAllByLabelText(/^\d\d:\d\d–/).map((element) => element.props['aria-label']);
}

test('a swipe to the left shows the next month', async () => {
    await renderLuckCalendar('year=2024&month=12');

    fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: -120 }]);
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(screen.getByText('January 2025')).toBeOnTheScreen();
});

test('a month that is requested a second time is shown again', async () => {
    await renderLuckCalendar('year=2024&month=2');
    fireEvent.press(screen.getByLabelText('Next month'));

    await act(async () => router.navigate(`${CALENDAR_URL}?year=2024&month=2`));

    expect(screen.getByText('February 2024')).toBeOnTheScreen();
});

test('invalid params leave today selected', async () => {
    await renderLuckCalendar('year=2024&month=13');

    expect(screen.getByLabelText(/, Today,/)).toBeChecked();
});

test('a leap month is marked in its cells', async () => {
    await renderLuckCalendar('year=2025&month=7');

    expect(within(screen.getByLabelText(/^Friday 25 July/)).getByText('L6.1')).toBeOnTheScreen();
});

test("the hours follow the chart's true solar time", async () => {
    await renderLuckCalendar('year=2000&month=1', { trueSolar: true, longitude: 127.5 });

    expect(getHourLabels()[0]).toBe('23:30–01:30, Im-Ja');
});

test.each([
    ['early', 'Gyeong-Ja'],
    ['split', 'Im-Ja'],
])('under the %s rule, 2025-01-13 ends with a late-night %s hour', async (ratHourRule, expected) => {
    await renderLuckCalendar('year=2025&month=1', { ratHourRule });

    fireEvent.press(screen.getByLabelText(/^Monday 13 January/));

    expect(getHourLabels()[12]).toBe(`23:00–00:00, ${expected}, Late night`);
});

test('a date that the time zone skipped says so', async () => {
    await renderLuckCalendar('year=2011&month=12', { timeZone: 'Pacific/Apia', longitude: -171.75 });

    fireEvent.press(screen.getByLabelText(/^Friday 30 December/));

    expect(screen.getByText('Apia time skipped this date, so it has no hours.')).toBeOnTheScreen();
});

test("the root calendar uses the device's time zone", async () => {
    // expo-localization's mock reports America/New_York.
    await renderApp('/calendar');

    expect(
        within(screen.getByLabelText('The four pillars of this moment')).getByText('New York time'),
    ).toBeOnTheScreen();
});

test('cached holidays are marked without a server', async () => {
    const services = createServicesWithCharts([]);
    const cache = defineHolidayCache(getHolidayCacheKey({ country: 'KR', year: 2024, language: 'en' }));
    const holidays = [{ country: 'KR', date: '2024-05-05', title: "Children's Day" }];
    await cache.write(services.storage, { holidays, fetchedAt: 0 });

    await renderApp('/calendar?year=2024&month=5', services);

    expect(screen.getByLabelText(/^Sunday 5 May.*Children's Day$/)).toBeOnTheScreen();
});
