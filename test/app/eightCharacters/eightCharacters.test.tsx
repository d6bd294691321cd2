import { fireEvent, screen, within } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';

function renderEightCharacters(params: Record<string, string>) {
    return renderApp(`/eight-characters?${new URLSearchParams(params)}`);
}

test('changing the day corrects the stem of the hour', async () => {
    await renderEightCharacters({ pillars: '庚午辛巳庚辰癸未', gender: 'male' });

    fireEvent.press(screen.getByLabelText('Day pillar, Gyeong-Jin'));
    fireEvent.press(within(screen.getByLabelText('Stem')).getByText('甲'));

    expect(screen.getByLabelText('Hour pillar, Sin-Mi')).toBeOnTheScreen();
});

test('the hour can be left out', async () => {
    await renderApp('/eight-characters');

    fireEvent.press(screen.getByLabelText('Hour pillar, Gap-Ja'));
    fireEvent.press(screen.getByLabelText('Unknown'));

    expect(screen.getByLabelText('Hour pillar, Unknown')).toBeOnTheScreen();
});

test.each([
    [{ pillars: '庚午' }, /must have eight characters/],
    [{ pillars: '甲丑辛巳庚辰' }, /“甲丑” in the link is not one of the sixty pillars/],
    [{ pillars: '庚午辛巳辛酉壬子' }, /The 辛酉 day has no 壬子 hour/],
    [{ pillars: '庚午辛巳庚辰', gender: 'm' }, /The gender in the link/],
])('the params %j are refused with their cause', async (params, expected) => {
    await renderEightCharacters(params);

    expect(screen.getByText(expected)).toBeOnTheScreen();
});
