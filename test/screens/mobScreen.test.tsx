import '../support/viewLibraries';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { destination, distanceM } from '../../src/domain/geodesy';
import { MPS_PER_KN } from '../../src/domain/units';
import { BAY, startHarness } from '../support/harness';
import { sense } from '../support/motion';
import { renderApp } from '../support/renderApp';

const SPEED_MPS = 6 * MPS_PER_KN;

const pressMob = () => fireEvent.press(screen.getByTestId('mob-button'));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getText = (testID) => screen.getByTestId(testID).props.children;
const expectDistance = (expectedM, toleranceM) =>
  expect(Math.abs(Number(getText('mob-distance')) - expectedM)).toBeLessThanOrEqual(toleranceM);

/** The whole app, sailing east at 6 kn. */
async function renderSailingApp() {
  const harness = await startHarness();
  await harness.sail(20);
  await renderApp(harness);
  return harness;
}

async function dragAnchor(harness) {
  harness.services.anchor.dropAnchor();
  harness.services.anchor.setRadius(20);
  harness.services.anchor.arm();
  await harness.sail(20);
}

describe('the MOB button', () => {
  test('marks at touch-down, and not again at release', async () => {
    const harness = await renderSailingApp();
    const touchDownPosition = harness.at;
    fireEvent(screen.getByTestId('mob-button'), 'pressIn');
    expect(distanceM(harness.state('mob').events[0], touchDownPosition)).toBeLessThan(1);

    await act(() => harness.sail(4));
    fireEvent(screen.getByTestId('mob-button'), 'pressOut');
    pressMob();
    expect(harness.state('mob').offered).toBeNull();
  });

  test('works from a screen reader after a touch that slid off it', async () => {
    const harness = await renderSailingApp();
    fireEvent(screen.getByTestId('mob-button'), 'pressIn');
    fireEvent(screen.getByTestId('mob-button'), 'pressOut');
    await act(() => harness.sail(5));
    act(() => jest.advanceTimersByTime(1000));
    pressMob();
    expect(screen.getByText('Add a new MOB point?')).toBeOnTheScreen();
  });

  test('marks the time of a press made before location was allowed', async () => {
    const harness = await startHarness({ grants: { location: 'unasked' } });
    await renderApp(harness);
    pressMob();
    await act(() => harness.wait(5));
    await act(async () => pressButton(/^Allow/));
    await act(() => harness.sail(5));
    expect(getText('mob-elapsed')).toBe('00:10');
  });
});

describe('the MOB screen', () => {
  test('shows SOG and the casualty’s position', async () => {
    await renderSailingApp();
    pressMob();
    expect(getText('mob-sog')).toBe('6.0');
    expect(screen.getByTestId('mob-position')).toHaveTextContent(
      /^Casualty: MOB\s1 at .*37° 49.800′ N/,
    );
  });

  test.each([
    [160, /^Turn 11\d° to starboard$/],
    [340, /^Turn 7\d° to port$/],
    [270, /^Straight ahead$/],
  ])('gives the turn from a COG of %d° under interference', async (cogDeg, expectedText) => {
    const harness = await renderSailingApp();
    pressMob();
    await act(async () => {
      await harness.sail(60);
      await harness.sail(6, { cogDeg });
      await sense(harness, 0.5, { hdgMagDeg: 25, strengthUt: 120 });
    });
    expect(getText('mob-turn')).toMatch(expectedText);
    expect(
      screen.getByText(/^Magnetic interference: the arrow follows your course/),
    ).toBeOnTheScreen();
  });

  test('names no turn while the boat drifts against her heading', async () => {
    const harness = await renderSailingApp();
    pressMob();
    await act(async () => {
      await harness.sail(30, { sogKn: 1.6 });
      await sense(harness, 0.5, { hdgMagDeg: 200 });
    });
    expect(getText('mob-turn').trim()).toBe('');
  });

  test('gives no range during a GPS gap, and the true one after it', async () => {
    const harness = await renderSailingApp();
    await act(() => harness.wait(40));
    pressMob();
    expect(getText('mob-distance')).toBe('---');
    expect(screen.getByText(/may be wrong by \d+\sm/)).toBeOnTheScreen();

    harness.at = destination(harness.at, 90, 76 * SPEED_MPS);
    await act(() => harness.wait(36));
    await act(() => harness.sail(3));
    expectDistance(120, 15);
  });

  test('waits for GPS after ten minutes in the background', async () => {
    const harness = await renderSailingApp();
    await act(async () => {
      await harness.set({ foreground: false });
      await harness.sleep(600);
      await harness.set({ foreground: true });
    });
    harness.at = destination(harness.at, 90, 1852);
    pressMob();
    expect(getText('mob-turn')).toBe('Waiting for GPS');
    expect(screen.getByTestId('mob-position')).not.toHaveTextContent(/°/);

    await act(() => harness.sail(10));
    expectDistance(31, 10);
  });

  test.each([
    ['three coarse fixes', { gapS: 0, fixCount: 3, accM: 800 }],
    ['a gap and a wild fix', { gapS: 20, fixCount: 1, accM: 4 }],
  ])('gives the true range after a press on %s', async (_, { gapS, fixCount, accM }) => {
    const harness = await renderSailingApp();
    harness.at = destination(harness.at, 90, (gapS + fixCount) * SPEED_MPS);
    await act(async () => {
      await harness.wait(gapS);
      for (let index = 0; index < fixCount; index += 1) {
        await harness.wait(1);
        harness.fix({ ...destination(harness.at, 0, 400), accM, sogKn: null });
      }
    });
    pressMob();
    await act(() => harness.sail(10));
    expectDistance(10 * SPEED_MPS, 15);
  });

  test('keeps an approximate point and its elapsed time when the clock is set back', async () => {
    const harness = await renderSailingApp();
    await act(() => harness.wait(40));
    pressMob();
    const [{ lat, lon }] = harness.state('mob').events;
    harness.clock.setWall(harness.clock.nowMs() - 60_000);
    await act(() => harness.wait(10));
    expect(harness.state('mob').events).toMatchObject([{ lat, lon, approximate: true }]);
    expect(getText('mob-elapsed')).toBe('00:10');
  });

  test('is not covered by an offer after a double tap', async () => {
    await renderSailingApp();
    pressMob();
    pressMob();
    expect(screen.queryByText('Add a new MOB point?')).toBeNull();
  });

  test('warns when the boat’s own fix is coarse', async () => {
    const harness = await renderSailingApp();
    pressMob();
    await act(() => harness.sail(35, { accM: 800 }));
    expect(screen.getByText(/your position may be wrong by 800\sm/)).toBeOnTheScreen();
    expect(screen.queryByTestId('mob-turn')).toBeNull();
  });
});

describe.each([
  ['the Position tile', () => fireEvent.press(screen.getByTestId('tile-position'))],
  ['the MOB screen', () => (pressMob(), pressButton('Mayday'))],
])('the Mayday card, opened from %s', (_, openCard) => {
  test('copies and shares the position', async () => {
    const { adapters } = await renderSailingApp();
    openCard();
    await act(async () => pressButton('Copy position'));
    await act(async () => pressButton('Share position'));
    expect(adapters.textShare.copiedTexts).toEqual([expect.stringContaining('37° 49.800′ N')]);
    expect(adapters.textShare.sharedTexts).toEqual(adapters.textShare.copiedTexts);
  });

  test('does not hide an alarm', async () => {
    const harness = await renderSailingApp();
    openCard();
    await act(() => dragAnchor(harness));
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
  });

  test('does not hide the result of a MOB press', async () => {
    const harness = await renderSailingApp();
    openCard();
    await act(() => harness.sail(5));
    pressMob();
    expect(screen.getByText(/^(Man overboard|Add a new MOB point\?)$/)).toBeOnTheScreen();
  });
});

test.each([
  ['a coarse fix', 800, /Weak GPS/],
  ['an unconfirmed fix', 4, /Checking/],
])('the GPS tiles mark %s', async (_, accM, expectedNote) => {
  const harness = await startHarness();
  harness.fix({ ...BAY, accM });
  await renderApp(harness);
  for (const tile of ['position', 'sog', 'cog']) {
    expect(screen.getByTestId(`tile-${tile}`)).toHaveTextContent(expectedNote);
  }
});

test('a distance from an unconfirmed fix has a warning', async () => {
  const harness = await renderSailingApp();
  pressMob();
  await act(() => harness.wait(20));
  await act(async () => harness.fix(destination(harness.at, 0, 400)));
  expect(screen.getByText(/GPS has not confirmed your position/)).toBeOnTheScreen();
});
