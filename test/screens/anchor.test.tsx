import { renderApp } from '../support/renderApp';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { distanceM } from '../../src/domain/geodesy';
import { BAY, settle, startHarness } from '../support/harness';
import { startPair } from '../support/pairedHarnesses';
import { anchored } from '../unit/anchor/anchored';

/** Presses the last button with this name, which is a sheet's if one is open. */
const pressButton = (name) =>
  act(async () => {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
    await settle();
  });

async function openAnchorTab(harness) {
  await renderApp(harness);
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Anchor' })));
}

async function openArmedBoat(radiusM = 20) {
  const harness = await anchored({ radiusM });
  await harness.lie(1, 3);
  await openAnchorTab(harness);
  return harness;
}

async function openWatcher() {
  const pair = await startPair();
  await openAnchorTab(pair.watcher);
  return pair;
}

describe('the alarm screen', () => {
  test('says when the boat is back inside, and keeps the greatest distance', async () => {
    const harness = await openArmedBoat();
    await act(() => harness.lie(25, 5));
    expect(screen.getByText('The boat has left its circle.')).toBeOnTheScreen();
    await act(() => harness.lie(6, 5));
    expect(screen.getByText('Back inside the circle')).toBeOnTheScreen();
    expect(screen.getByTestId('alarm-distance')).toHaveTextContent('6 m');
    expect(screen.getByTestId('alarm-max')).toHaveTextContent('25 m');
  });

  test('gives the drift', async () => {
    const harness = await openArmedBoat();
    await act(() => harness.sail(60, { sogKn: 1, cogDeg: 45 }));
    expect(screen.getByTestId('alarm-drift')).toHaveTextContent('1.0 kn to NE');
  });

  test('gives the age of an old distance, until GPS is back', async () => {
    const harness = await openArmedBoat();
    await act(() => harness.wait(300));
    expect(screen.getByText('Last seen 5 min ago')).toBeOnTheScreen();
    await act(() => harness.lie(1, 3));
    expect(screen.getByText('GPS is back')).toBeOnTheScreen();
  });

  test('closes an open Settings sheet', async () => {
    const harness = await openArmedBoat();
    await pressButton('Settings');
    await pressButton(/Confirmation time/);
    expect(screen.getByText('Save')).toBeOnTheScreen();
    await act(() => harness.lie(25, 3));
    await pressButton('Acknowledge');
    expect(screen.queryByText('Save')).toBeNull();
  });
});

describe('on the boat', () => {
  test.each([
    ['cannot use', 40, '1'],
    ['can use', 200, '41'],
  ])(
    'Distance does not exceed Max with a coarse fix that the watch %s',
    async (_name, radiusM, expected) => {
      const harness = await openArmedBoat(radiusM);
      await act(() => harness.lie(41, 15, { accM: 65 }));
      expect(screen.getByTestId('anchor-distance')).toHaveTextContent(expected);
      expect(screen.getByTestId('anchor-max')).toHaveTextContent(expected);
      expect(screen.getByText('GPS ±65 m')).toBeOnTheScreen();
    },
  );

  test('a distance of 250 for 25 asks first, and can be undone', async () => {
    const harness = await openArmedBoat(40);
    await pressButton('Adjust');
    await pressButton('Set by distance and bearing');
    fireEvent.changeText(screen.getByLabelText(/^Distance to the anchor/), '250');
    fireEvent.changeText(screen.getByLabelText(/^Bearing to the anchor/), '90');
    await pressButton('Set anchor');
    expect(screen.getByText(/The alarm will ring: the boat is 250 m/)).toBeOnTheScreen();
    expect(harness.watch()).toMatchObject(BAY);
    await pressButton('Move');
    expect(distanceM(harness.at, harness.watch())).toBeCloseTo(250);
    await pressButton('Undo the last change');
    expect(harness.watch()).toMatchObject({ ...BAY, state: 'armed', maxDistM: 1 });
  });

  test('a radius that leaves the boat outside asks first', async () => {
    const harness = await openArmedBoat();
    await act(() => harness.lie(17, 5));
    await pressButton('Adjust');
    await pressButton('Smaller radius');
    expect(screen.getByText('Change the circle?')).toBeOnTheScreen();
    expect(harness.watch().radiusM).toBe(20);
  });

  test('an unarmed anchor shows a chip', async () => {
    const harness = await startHarness();
    harness.fix();
    await openAnchorTab(harness);
    await pressButton('Drop anchor here');
    expect(screen.getByRole('button', { name: 'Anchor watch: Not armed' })).toBeOnTheScreen();
  });

  test('an unused code leaves the role switch, and Unpair is reachable without location', async () => {
    const { boat } = await startPair({ armed: false, joined: false });
    await boat.grant({ location: 'denied' });
    await openAnchorTab(boat);
    expect(screen.getByRole('radio', { name: 'Watcher' })).toBeOnTheScreen();
    await pressButton(/Pair watcher/);
    await pressButton('Unpair');
    await pressButton('Unpair');
    expect(boat.state('pairing').pairCode).toBeNull();
  });

  test('the open Pair sheet replaces a code that expired in the background', async () => {
    const { boat, pass, ticket } = await startPair({ armed: false, joined: false });
    const expiredCode = ticket().code;
    await openAnchorTab(boat);
    await pressButton(/Pair watcher/);
    await act(() => boat.set({ foreground: false }));
    await act(() => pass(600, { sleeper: boat }));
    await act(() => boat.set({ foreground: true }));
    await act(settle);
    expect(screen.getByTestId('pair-code')).toBeOnTheScreen();
    expect(ticket().code).not.toBe(expiredCode);
  });

  test('a restart does not deny the watcher before the relay has responded', async () => {
    const { boat, pass } = await startPair();
    await pass(11);
    boat.adapters.relay.send = () => new Promise(() => {});
    await boat.restart();
    await openAnchorTab(boat);
    expect(screen.getByText('Checking…')).toBeOnTheScreen();
  });

  test('the Disarm question says when the watcher cannot be told', async () => {
    const { boat } = await startPair();
    await boat.set({ connected: false });
    await openAnchorTab(boat);
    await pressButton('Disarm');
    expect(screen.getByText(/This phone cannot tell the watcher/)).toBeOnTheScreen();
  });

  test('Disarm shows a summary, which History reopens and deletes', async () => {
    const harness = await openArmedBoat();
    await act(() => harness.lie(9, 5));
    await pressButton('Disarm');
    await pressButton('Disarm');
    expect(screen.getByTestId('anchorage-max')).toHaveTextContent('9 m');
    await pressButton('Done');
    await pressButton('History');
    await act(settle);
    await pressButton(/Max 9 m/);
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No anchorages yet')).toBeOnTheScreen();
  });
});

describe('on the watcher', () => {
  test('a drag and a lost link are both shown, before and after Acknowledge', async () => {
    const { boat, lieAt, pass } = await openWatcher();
    await act(() => lieAt(60));
    await boat.set({ connected: false });
    await act(() => pass(65));
    expect(screen.getByRole('heading', { name: 'Anchor dragging' })).toBeOnTheScreen();
    expect(screen.getByText('Also: Link lost')).toBeOnTheScreen();
    expect(screen.getByText('Last seen 1 min ago')).toBeOnTheScreen();
    await pressButton('Acknowledge');
    await pressButton('Acknowledge');
    expect(screen.getByText('Last message: Anchor dragging')).toBeOnTheScreen();
    expect(screen.getByText(/^The boat stopped sending 1 min ago/)).toBeOnTheScreen();
  });

  describe('with the boat back inside and its phone still ringing', () => {
    async function openWithBoatBackInside() {
      const { lieAt, pass } = await openWatcher();
      await act(() => lieAt(45));
      await act(() => lieAt(30).then(() => pass(12)));
    }

    test('the alarm says that it will ring again', async () => {
      await openWithBoatBackInside();
      expect(screen.getByText(/^Rings again in 2 minutes/)).toBeOnTheScreen();
    });

    test('nothing says that the boat is dragging after Acknowledge', async () => {
      await openWithBoatBackInside();
      await pressButton('Acknowledge');
      expect(screen.getByText('Back inside the circle')).toBeOnTheScreen();
      expect(screen.queryByText(/dragging/i)).toBeNull();
    });
  });

  test('the snooze is offered only once this phone is offline', async () => {
    const { boat, watcher, pass } = await openWatcher();
    boat.app.stop();
    await act(() => pass(60));
    expect(screen.queryByText('Snooze 15 min')).toBeNull();
    await act(() => watcher.set({ connected: false }).then(() => pass(12)));
    await pressButton('Snooze 15 min');
    expect(screen.getByText(/Rings again in 15:00/)).toBeOnTheScreen();
  });

  test('"From here" is marked old when this phone loses its fix', async () => {
    const { watcher, pass } = await openWatcher();
    await act(async () => watcher.fix());
    expect(screen.getByTestId('remote-from-here')).toHaveTextContent('0 m');
    await act(() => pass(6));
    expect(screen.getByTestId('remote-from-here')).toHaveTextContent('0 m (old)');
  });
});
