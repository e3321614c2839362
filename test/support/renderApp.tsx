import './viewLibraries';

import { render, screen } from '@testing-library/react-native';

import { Root } from '../../src/Root';

/** Renders the whole app of `harness` on fake timers, and waits for its first screen. */
export async function renderApp(harness) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  render(<Root app={harness.app} />);
  await screen.findByTestId('mob-button');
}
