import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

const PROFILE = createProfile();

function finishAnimations() {
    return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function openTerm(url, key) {
    await renderApp(url, createServicesWithCharts([PROFILE]));
    fireEvent.press(screen.getAllByTestId(`term:${key}`)[0]);
    await finishAnimations();
    return within(getOpenModal());
}

function getOpenModal() {
    return screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
}

/** Android delivers its back button to an open modal as `onRequestClose`. */
async function pressSystemBack() {
    fireEvent(getOpenModal(), 'requestClose');
    await finishAnimations();
}

test('a star opened from a chart describes its working to screen readers', async () => {
    const sheet = await openTerm(`/chart/${PROFILE.id}`, 'star.cheoneul');

    expect(
        sheet.getByRole('img', { name: 'Day stem: Gyeong. Looks for: Chuk, Mi. Hour branch: Mi' }),
    ).toBeOnTheScreen();
});

test('a term opened without a chart unfolds its table', async () => {
    const sheet = await openTerm('/topic/stars', 'star.cheoneul');

    fireEvent.press(sheet.getByRole('button', { name: 'The whole table' }));

    expect(sheet.getByLabelText('Gyeong. Looks for: Chuk, Mi')).toBeOnTheScreen();
});

test('a ten god opened without a chart lists the family members of both genders', async () => {
    const sheet = await openTerm('/topic/tenGods', 'tenGod.directWealth');

    expect(sheet.getByText('For a man')).toBeOnTheScreen();
    expect(sheet.getByText('Mother-in-law')).toBeOnTheScreen();
});

test.each([
    ['basics.imagery', /One school’s usage/],
    ['basics.stemAnimal', /A folk list: no classical source/],
    ['basics.occupations', /This app’s convention/],
])('%s states its status', async (key, expectedText) => {
    const sheet = await openTerm('/topic/imagery', key);

    expect(sheet.getByText(expectedText)).toBeOnTheScreen();
});

test('the system back button closes the sheet', async () => {
    await openTerm('/topic/stars', 'star.cheoneul');

    await pressSystemBack();

    expect(getOpenModal()).toBeUndefined();
});

test('the system back button returns from a related term', async () => {
    const sheet = await openTerm('/topic/stars', 'star.cheoneul');
    fireEvent.press(sheet.getByRole('button', { name: 'Taegeuk Noble' }));

    await pressSystemBack();

    expect(within(getOpenModal()).getByRole('heading', { name: 'Heavenly Noble' })).toBeOnTheScreen();
});
