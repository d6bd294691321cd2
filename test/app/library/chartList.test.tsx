import { screen } from 'expo-router/testing-library';
import { createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';

test('a saved chart is listed', async () => {
    await renderApp('/', createServicesWithCharts([createProfile()]));

    expect(screen.getByText('Example A')).toBeOnTheScreen();
});
