import '../support/viewLibraries';

import { render, screen } from '@testing-library/react-native';

import { Root } from '../../src/Root';
import { startHarness } from '../support/harness';

test('shows the first reading without loading the chart engine', async () => {
  const harness = await startHarness();
  const loadChartEngine = jest.spyOn(harness.adapters.chart, 'load');
  await harness.restart();
  await harness.sail(1);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

  render(<Root app={harness.app} />);

  expect(await screen.findByTestId('sog')).toHaveTextContent('6.0');
  expect(loadChartEngine).not.toHaveBeenCalled();
});
