import { act, renderRouter } from 'expo-router/testing-library';
import Providers from '@/components/shell/Providers/Providers';
import { createTestServices } from './createTestServices';

/** Renders the real routes at `initialUrl` and waits for the initial storage reads. Timers are fake afterwards. */
export async function renderApp(initialUrl: string, services = createTestServices()) {
    renderRouter('./src/app', {
        initialUrl,
        wrapper: ({ children }) => <Providers services={services}>{children}</Providers>,
    });
    await act(() => jest.advanceTimersByTimeAsync(0));
    return services;
}
