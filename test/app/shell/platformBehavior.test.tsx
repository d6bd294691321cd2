import { act, fireEvent, render, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, Keyboard, Modal, StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Banner from '@/components/ui/Banner/Banner';
import Field from '@/components/ui/Field/Field';
import { createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

const PROFILE = createProfile();

let backListeners = [];

/** As on Android, the newest listener is asked first. */
function pressHardwareBack() {
    act(() => void backListeners.findLast((listener) => listener()));
}

function finishAnimations() {
    return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function openConceptSheet() {
    await renderApp('/new');
    fireEvent.press(screen.getByTestId('term:time.leapMonth'));
    await finishAnimations();
}

async function openChartFromList() {
    await renderApp('/', createServicesWithCharts([PROFILE]));
    fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${PROFILE.name}`) }));
}

beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
        backListeners.push(listener);
        return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
    });
});

describe('the hardware back button', () => {
    test('closes the search field and stays on the screen', async () => {
        await renderApp('/study');
        fireEvent.press(screen.getByRole('button', { name: 'Search' }));

        pressHardwareBack();

        expect(screen.getByRole('heading', { name: 'Study' })).toBeOnTheScreen();
    });

    test('returns from another root tab to Charts', async () => {
        await renderApp('/');
        fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

        pressHardwareBack();

        expect(screen).toHavePathname('/');
    });

    test('leaves a chart from any of its tabs', async () => {
        await openChartFromList();
        fireEvent.press(screen.getByRole('tab', { name: 'Day Pillar' }));

        pressHardwareBack();

        expect(screen).toHavePathname('/');
    });

    test('closes and unmounts a sheet', async () => {
        await openConceptSheet();

        // An open modal receives the press instead of `BackHandler`.
        fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
        await finishAnimations();

        expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
    });
});

test('opening a sheet dismisses the keyboard', async () => {
    jest.spyOn(Keyboard, 'dismiss');

    await openConceptSheet();

    expect(Keyboard.dismiss).toHaveBeenCalled();
});

describe("a sheet's backdrop", () => {
    test('closes the open sheet', async () => {
        await openConceptSheet();

        fireEvent.press(screen.getByLabelText('Dismiss'));
        await finishAnimations();

        expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
    });

    test('ignores a press during the opening animation', async () => {
        await renderApp('/new');
        fireEvent.press(screen.getByTestId('term:time.leapMonth'));

        fireEvent.press(screen.getByLabelText('Dismiss'));
        await finishAnimations();

        expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
    });
});

test('a double tap on a term adds no step to the history of its sheet', async () => {
    await renderApp('/new');
    const term = screen.getByTestId('term:time.leapMonth');

    fireEvent.press(term);
    fireEvent.press(term);
    await finishAnimations();

    expect(within(screen.UNSAFE_getByType(Modal)).queryByLabelText('Back')).toBeNull();
});

test('text that shrinks to fit has no fixed line height', () => {
    render(<AppText adjustsFontSizeToFit>Day Pillar</AppText>);

    expect(StyleSheet.flatten(screen.getByText('Day Pillar').props.style).lineHeight).toBeUndefined();
});

describe('a screen reader', () => {
    test("announces a field's error when it appears", () => {
        render(<Field error="Enter a name" />);

        expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a name']]);
    });

    test('announces a status only when it changes', async () => {
        render(<Banner message="First status" />);

        await screen.rerenderAsync(<Banner message="Second status" />);

        expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Second status']]);
    });
});
