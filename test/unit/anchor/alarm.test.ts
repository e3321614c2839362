import { settle, startHarness } from '../../support/harness';
import { anchored } from './anchored';

const getActiveOutputs = (harness) => ({
  setSound: harness.outputs.sound === 'dragging',
  setVibration: harness.outputs.vibrating,
  setVolume: harness.fakeDevice.conditions.getState().volume === 1,
  show: harness.outputs.notifications.some(({ kind }) => kind === 'alarm'),
});
const ALL = { setSound: true, setVibration: true, setVolume: true, show: true };
const NONE = { setSound: false, setVibration: false, setVolume: false, show: false };

const LINK_LOST = { kind: 'link-lost', cause: 'boat', messageAgeS: 60, distM: null };

afterEach(() => jest.restoreAllMocks());

describe('ringing', () => {
  test('siren, vibration, full volume and notification last until acknowledged', async () => {
    const harness = await anchored({ conditions: { volume: 0.6 } });
    await harness.lie(30, 300);
    await harness.set({ volume: 0 });
    await harness.lie(30, 1);
    expect(getActiveOutputs(harness)).toEqual(ALL);
    expect(harness.outputs.notifications.at(-1)).toMatchObject({
      title: 'Anchor dragging',
      body: 'The boat has left its circle. 30 m from the anchor.',
      withMob: true,
    });
    await harness.acknowledge();
    expect(getActiveOutputs(harness)).toEqual(NONE);
    expect(harness.fakeDevice.conditions.getState().volume).toBe(0.6);
  });

  const faults = {
    throws: () => {
      throw new Error('broken');
    },
    rejects: () => Promise.reject(new Error('broken')),
    hangs: () => new Promise(() => {}),
  };
  const calls = [...Object.keys(ALL), 'getVolume', 'schedule'];

  test.each(calls.flatMap((call) => Object.keys(faults).map((fault) => [call, fault])))(
    'if %s %s the other outputs still start, and it is retried',
    async (call, fault) => {
      const harness = await anchored({ conditions: { volume: 0.6 } });
      const port =
        call in harness.adapters.alarm ? harness.adapters.alarm : harness.adapters.notifications;
      const faultSpy = jest.spyOn(port, call).mockImplementation(faults[fault]);
      await harness.lie(5, 10);
      await harness.lie(30, call === 'getVolume' ? 6 : 3);
      expect(getActiveOutputs(harness)).toEqual(call in ALL ? { ...ALL, [call]: false } : ALL);

      faultSpy.mockRestore();
      await harness.lie(30, 10);
      expect(getActiveOutputs(harness)).toEqual(ALL);
      await harness.acknowledge();
      expect(harness.outputs).toMatchObject({ sound: null, vibrating: false });
    },
  );

  test('a slow start cannot outlast the acknowledgement', async () => {
    const harness = await anchored();
    const { show } = harness.adapters.notifications;
    harness.adapters.notifications.show = (notification) =>
      new Promise((resolve) => harness.clock.after(10_000, resolve)).then(() => show(notification));
    await harness.lie(30, 3);
    await harness.acknowledge();
    await harness.lie(30, 12);
    expect(harness.titles('alarm')).toEqual([]);
  });

  test('dragging is heard over an earlier alarm of lower priority', async () => {
    const harness = await anchored();
    harness.services.alarm.raiseAlert(LINK_LOST);
    await harness.lie(30, 3);
    expect(harness.outputs.sound).toBe('dragging');
    expect(harness.state('alarm').activeAlerts.map(({ kind }) => kind)).toEqual([
      'dragging',
      'link-lost',
    ]);
  });

  test('acknowledging the highest alarm sounds the next one', async () => {
    const harness = await anchored();
    harness.services.alarm.raiseAlert(LINK_LOST);
    await harness.lie(30, 3);
    await harness.acknowledge();
    expect(harness.outputs.sound).toBe('link-lost');
    expect(harness.titles('alarm')).toEqual(['Link lost']);
  });

  test('alarm volume is full while it rings, and restored afterwards', async () => {
    const harness = await anchored({ conditions: { alarmVolume: 0.7 } });
    const getAlarmVolume = () => harness.fakeDevice.conditions.getState().alarmVolume;
    await harness.lie(30, 3);
    expect(getAlarmVolume()).toBe(1);
    await harness.acknowledge();
    expect(getAlarmVolume()).toBe(0.7);
  });
});

describe('the sound test', () => {
  test('makes every real output, ends by itself and leaves a muted phone audible', async () => {
    const harness = await startHarness({ conditions: { volume: 0 } });
    harness.services.soundTest.startTest();
    await settle();
    expect(getActiveOutputs(harness)).toEqual(ALL);
    await harness.wait(4);
    expect(getActiveOutputs(harness)).toEqual(NONE);
    expect(harness.fakeDevice.conditions.getState().volume).toBe(0.5);
  });

  test('neither its end nor a warning silences a real alarm', async () => {
    const harness = await anchored();
    await harness.wait(58);
    harness.services.soundTest.startTest();
    await harness.wait(2);
    harness.services.soundTest.stopTest();
    harness.services.alarm.raiseAlert({ kind: 'battery', pct: 10 });
    await settle();
    expect(harness.outputs.sound).toBe('no-fix');
  });
});
