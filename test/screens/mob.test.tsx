import '../support/viewLibraries';

import { render, screen } from '@testing-library/react-native';

import { createMobEvent } from '../../src/domain/mob';
import { AppContext } from '../../src/hooks/useApp';
import { MobCautions } from '../../src/screens/mob/MobCautions';
import { BAY, startHarness } from '../support/harness';

test.each([
  [{}, /the first fix will mark the spot/],
  [BAY, /^Approximate: GPS has not confirmed this position/],
  [{ ...BAY, errorM: 120 }, /^Approximate: the point may be up to 120\sm out/],
])('a MOB point with %j states why it is approximate', async (fields, expectedText) => {
  const { app } = await startHarness();
  const event = { ...createMobEvent('id', 1, 0), ...fields };

  render(
    <AppContext value={app}>
      <MobCautions event={event} />
    </AppContext>,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
