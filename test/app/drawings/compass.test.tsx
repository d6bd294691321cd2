import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

const PROFILE = createProfile();

async function renderCompass() {
    const subscription = { remove: jest.fn() };
    const { headingSensor } = await renderApp(`/chart/${PROFILE.id}/compass`, createServicesWithCharts([PROFILE]));
    headingSensor.watchHeading.mockResolvedValue(subscription);
    return { ...headingSensor, subscription };
}

function advanceTime(milliseconds: number) {
    return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function pressFollowHeading() {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Follow heading' }));
    await advanceTime(0);
}

function leaveTab() {
    act(() => router.navigate(`/chart/${PROFILE.id}/analysis`));
}

test('a tap on the northern mountain opens its Concept Sheet', async () => {
    await renderCompass();

    // The rose is 460 points wide in the preset's window.
    act(() => fireGestureHandler(getByGestureTestId('rose-tap'), [{ state: State.ACTIVE, x: 230, y: 78 }]));
    await advanceTime(0);

    expect(screen.getByText('Ja, the Rat')).toBeOnTheScreen();
});

test('opening the tab requests no permission', async () => {
    const { requestPermission } = await renderCompass();

    expect(requestPermission).not.toHaveBeenCalled();
});

test('a heading of 270° turns the rose a quarter turn clockwise', async () => {
    const withTiming = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withTiming');
    const { watchHeading } = await renderCompass();
    await pressFollowHeading();
    const [onHeading] = watchHeading.mock.lastCall;

    onHeading(270);

    expect(withTiming).toHaveBeenLastCalledWith(90, expect.anything());
});

test('following stays on past the timeout once a reading has arrived', async () => {
    const { watchHeading } = await renderCompass();
    await pressFollowHeading();
    const [onHeading] = watchHeading.mock.lastCall;

    onHeading(90);
    await advanceTime(5000);

    expect(screen.getByRole('checkbox', { name: 'Follow heading' })).toBeChecked();
});

test('a refused permission is explained and starts no watch', async () => {
    const { requestPermission, watchHeading } = await renderCompass();
    requestPermission.mockResolvedValue(false);

    await pressFollowHeading();

    expect(screen.getByText(/needs the location permission/)).toBeOnTheScreen();
    expect(watchHeading).not.toHaveBeenCalled();
});

test('a sensor that sends no reading is reported after the timeout', async () => {
    await renderCompass();
    await pressFollowHeading();

    await advanceTime(5000);

    expect(screen.getByText(/gives no compass reading/)).toBeOnTheScreen();
});

test('leaving the tab removes the subscription', async () => {
    const { subscription } = await renderCompass();
    await pressFollowHeading();

    leaveTab();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('a subscription that starts after the tab was left is removed', async () => {
    const { watchHeading, subscription } = await renderCompass();
    watchHeading.mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(subscription), 100)));
    await pressFollowHeading();

    leaveTab();
    await advanceTime(100);

    expect(subscription.remove).toHaveBeenCalledTimes(1);
});
