import '../support/viewLibraries';

import { render, screen } from '@testing-library/react-native';

import { createMobEvent } from '../../src/domain/mob';
import { AppProvider } from '../../src/components/AppProvider';
import { MobCautions } from '../../src/screens/mob/MobCautions';
import { BAY, startHarness } from '../support/harness';

test.each([
  [{}, /The first GPS fix will mark the position/],
  [BAY, /^Approximate: GPS has not confirmed this position/],
  [{ ...BAY, errorM: 120 }, /^Approximate: the point may be wrong by 120\sm/],
])('a MOB point with %j states why it is approximate', async (fields, expectedText) => {
  const { app } = await startHarness();
  const event = { ...createMobEvent('id', 1, 0), ...fields };

  render(
    <AppProvider app={app}>
      <MobCautions event={event} />
    </AppProvider>,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
