import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { renderApp } from './support/renderApp';

test('choosing Korean translates the screen', async () => {
    await renderApp('/settings');

    fireEvent.press(screen.getByRole('radio', { name: '한국어' }));

    expect(await screen.findByText('새 명식 기본값')).toBeOnTheScreen();
});

test('true solar time is off by default', async () => {
    await renderApp('/settings');

    expect(screen.getByRole('switch', { name: 'True solar time' })).not.toBeChecked();
});

test('a setting survives a restart', async () => {
    const services = await renderApp('/settings');
    fireEvent.press(screen.getByRole('radio', { name: 'Korean age' }));
    await waitFor(() => expect(services.storage.items.has('settings')).toBe(true));
    screen.unmount();

    await renderApp('/settings', services);

    expect(screen.getByRole('radio', { name: 'Korean age' })).toBeChecked();
});

test('a failed write restores the previous value and shows a message', async () => {
    const { storage, showToast } = await renderApp('/settings');
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

    fireEvent.press(screen.getByRole('radio', { name: 'Korean age' }));

    await waitFor(() => expect(showToast).toHaveBeenCalledWith(expect.stringContaining("couldn't be saved")));
    expect(screen.getByRole('radio', { name: 'Full years' })).toBeChecked();
});
