import '../support/viewLibraries';

import { PortalProvider } from '@gorhom/portal';
import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppProvider } from '../../src/components/AppProvider';
import { CompassSection } from '../../src/screens/settings/CompassSection';
import { LanguageRow } from '../../src/screens/settings/LanguageRow';
import { UnitsSection } from '../../src/screens/settings/UnitsSection';
import { startHarness } from '../support/harness';

async function renderSection(section, settings = {}) {
  const harness = await startHarness();
  harness.services.settings.change(settings);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  render(
    <AppProvider app={harness.app}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <PortalProvider>{section}</PortalProvider>
      </SafeAreaInsetsContext>
    </AppProvider>,
  );
  return harness;
}

const selectOption = (name) => userEvent.press(screen.getByRole('radio', { name }));

test('the US preset sets knots, feet and Fahrenheit', async () => {
  const harness = await renderSection(<UnitsSection />, { speedUnit: 'km/h' });
  await selectOption('US');
  expect(harness.state('settings')).toMatchObject({
    speedUnit: 'kn',
    lengthUnit: 'ft',
    temperatureUnit: 'fahrenheit',
  });
});

test('manual variation keeps its value across a switch to Automatic', async () => {
  await renderSection(<CompassSection />, { variationDeg: -4.25 });
  await selectOption('Automatic');
  await selectOption('Manual');
  expect(screen.getByLabelText('Variation (degrees)')).toHaveProp('value', '4.25');
  expect(screen.getByRole('radio', { name: 'West' })).toBeChecked();
});

test('choosing a language changes a view that is already mounted', async () => {
  await renderSection(
    <>
      <LanguageRow />
      <UnitsSection />
    </>,
  );
  await selectOption('Deutsch');
  expect(screen.getByText('Einheiten')).toBeOnTheScreen();
});
