import '../support/viewLibraries';

import { render, screen } from '@testing-library/react-native';

import { markMob } from '../../src/domain/mob';
import { AppContext } from '../../src/hooks/useApp';
import { MobCautions } from '../../src/screens/mob/MobCautions';
import { startHarness } from '../support/harness';

test.each([
  [{ offsetMs: -40_000, accM: 5 }, /Approximate: the fix is from 40\ss before the press/],
  [{ offsetMs: -500, accM: 120 }, /^Approximate: the fix is only good to 120\sm/],
])('a MOB point from the fix %j states why it is approximate', async (fix, expectedText) => {
  const { app } = await startHarness();
  const event = markMob('id', [], 0, { lat: 37.83, lon: -122.44, ...fix });

  render(
    <AppContext value={app}>
      <MobCautions event={event} />
    </AppContext>,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
