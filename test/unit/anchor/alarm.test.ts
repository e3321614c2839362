import { findHindrances } from '../../../src/services/alarm/hindrances';
import { settle, startRig } from '../../support/rig';
import { anchored } from './anchored';

const STOPPED = ['Anchor watch has stopped'];

const noises = (rig) => ({
  setSound: rig.outputs.sound === 'dragging',
  setVibration: rig.outputs.vibrating,
  setVolume: rig.handset.conditions.getState().volume === 1,
  show: rig.outputs.notifications.some(({ kind }) => kind === 'alarm'),
});
const ALL = { setSound: true, setVibration: true, setVolume: true, show: true };
const NONE = { setSound: false, setVibration: false, setVolume: false, show: false };

afterEach(() => jest.restoreAllMocks());

describe('ringing', () => {
  test('siren, vibration, full volume and notification last until acknowledged', async () => {
    const rig = await anchored({ conditions: { volume: 0.6 } });
    await rig.lie(30, 300);
    await rig.set({ volume: 0 });
    await rig.lie(30, 1);
    expect(noises(rig)).toEqual(ALL);
    expect(rig.outputs.notifications.at(-1)).toMatchObject({
      title: 'Anchor dragging',
      body: 'The boat has left its circle. 30 m from the anchor.',
      withMob: true,
    });
    await rig.acknowledge();
    expect(noises(rig)).toEqual(NONE);
    expect(rig.handset.conditions.getState().volume).toBe(0.6);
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
    'if %s %s the rest still happen, and it joins in once it can',
    async (call, fault) => {
      jest.spyOn(console, 'error').mockImplementation(() => {});
      const rig = await anchored({ conditions: { volume: 0.6 } });
      const port = call in rig.adapters.alarm ? rig.adapters.alarm : rig.adapters.notifications;
      const broken = jest.spyOn(port, call).mockImplementation(faults[fault]);
      await rig.lie(5, 10);
      await rig.lie(30, call === 'getVolume' ? 6 : 3);
      expect(noises(rig)).toEqual(call in ALL ? { ...ALL, [call]: false } : ALL);

      broken.mockRestore();
      await rig.lie(30, 10);
      expect(noises(rig)).toEqual(ALL);
      await rig.acknowledge();
      expect(rig.outputs).toMatchObject({ sound: null, vibrating: false });
    },
  );

  test('a slow start cannot outlast the acknowledgement', async () => {
    const rig = await anchored();
    const { show } = rig.adapters.notifications;
    rig.adapters.notifications.show = (notification) =>
      new Promise((resolve) => rig.clock.after(10_000, resolve)).then(() => show(notification));
    await rig.lie(30, 3);
    await rig.acknowledge();
    await rig.lie(30, 12);
    expect(rig.titles('alarm')).toEqual([]);
  });

  test('each source is heard in turn and gets its own acknowledgement', async () => {
    const rig = await anchored();
    const { alarm } = rig.services;
    alarm.onAcknowledge('watcher', () => alarm.clear('watcher'));
    alarm.raise('watcher', { cause: 'link-lost', distM: null, radiusM: null });
    await rig.lie(30, 3);
    expect(rig.outputs.sound).toBe('link-lost');
    await rig.acknowledge();
    expect(rig.outputs.sound).toBe('dragging');
    expect(rig.titles('alarm')).toEqual(['Anchor dragging']);
  });
});

describe('the sound test', () => {
  test('makes every real noise, ends by itself and leaves a muted phone audible', async () => {
    const rig = await startRig({ conditions: { volume: 0 } });
    rig.services.alarm.setTesting(true);
    await settle();
    expect(noises(rig)).toEqual(ALL);
    await rig.wait(4);
    expect(noises(rig)).toEqual(NONE);
    expect(rig.handset.conditions.getState().volume).toBe(0.5);
  });

  test('neither its end nor a warning silences a real alarm', async () => {
    const rig = await anchored();
    await rig.wait(58);
    rig.services.alarm.setTesting(true);
    await rig.wait(2);
    rig.services.alarm.setTesting(false);
    rig.services.alarm.warn({ id: 'w', title: 'T', body: 'B' });
    await settle();
    expect(rig.outputs.sound).toBe('no-fix');
  });
});

describe('a watch that dies', () => {
  test('says so within 75 s, and takes it back when the app returns', async () => {
    const rig = await anchored();
    await rig.lie(5, 300);
    rig.app.stop();
    await rig.wait(74);
    expect(rig.titles('alarm')).toEqual([]);
    await rig.wait(1);
    expect(rig.titles('alarm')).toEqual(STOPPED);
    await rig.restart();
    expect(rig.titles('alarm')).toEqual(['No GPS fix']);
  });

  test('has its notification postponed every 10 s', async () => {
    const rig = await anchored();
    const schedule = jest.spyOn(rig.adapters.notifications, 'schedule');
    await rig.lie(5, 30);
    expect(schedule.mock.calls.map(([, delayMs]) => delayMs)).toEqual([75_000, 75_000, 75_000]);
  });

  test('has its notification rescheduled at once when the clock is set back', async () => {
    const rig = await anchored();
    const schedule = jest.spyOn(rig.adapters.notifications, 'schedule');
    rig.clock.setWall(rig.clock.nowMs() - 3_600_000);
    await rig.wait(1);
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('Cancel failed'))],
    ['hangs', () => new Promise(() => {})],
  ])('is not announced after Disarm, even if the first cancel %s', async (_name, failCancel) => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const rig = await anchored();
    const cancel = jest.spyOn(rig.adapters.notifications, 'cancel');
    cancel.mockImplementation(failCancel);
    rig.services.anchor.disarm();
    await settle();
    cancel.mockRestore();
    await rig.wait(75);
    expect(rig.titles('alarm')).toEqual([]);
  });

  test('says so too if the app restarts and cannot read the watch', async () => {
    const rig = await anchored();
    rig.adapters.storage.records.set('anchor', '{"version":1,"da');
    await rig.restart();
    await rig.lie(5, 75);
    expect(rig.titles('alarm')).toEqual(STOPPED);
  });
});

test('a battery that is not charging warns once under 20%, 10% and 5%', async () => {
  const rig = await anchored();
  const warnedAt = [];
  await rig.set({ battery: { pct: 3, charging: true } });
  for (let pct = 22; pct > 0; pct -= 1) {
    await rig.set({ battery: { pct, charging: false } });
    if (rig.outputs.sound === 'warning') warnedAt.push(pct);
    await rig.lie(5, 5);
  }
  expect(warnedAt).toEqual([19, 9, 4]);
  expect(rig.titles('news')).toEqual(['This phone’s battery is at 4%']);
});

test('arming with a battery that is already low warns at once', async () => {
  const rig = await anchored({ conditions: { battery: { pct: 15, charging: false } } });
  expect(rig.outputs.sound).toBe('warning');
});

describe('what could stop the alarm being heard', () => {
  const list = (rig, role = 'boat') =>
    findHindrances(role, {
      ...rig.state('alarm'),
      ...rig.state('device'),
      ...rig.state('duties'),
      grants: rig.state('permissions'),
    });

  test('each is listed, and goes with its remedy', async () => {
    const rig = await startRig({
      conditions: {
        volume: 0.2,
        exactAlarms: false,
        batteryOptimised: true,
        battery: { pct: 19, charging: false },
      },
      grants: {
        preciseLocation: 'unasked',
        backgroundLocation: 'unasked',
        notifications: 'unasked',
      },
    });
    const { inspect, remedy } = rig.services.alarm;
    await inspect();
    const inApp = ['preciseLocation', 'backgroundLocation', 'notifications', 'volume'];
    const elsewhere = ['battery', 'exactAlarms', 'batteryOptimisation'];
    expect(list(rig)).toEqual([...inApp, ...elsewhere]);
    expect(list(rig, 'watcher')).toEqual(['notifications', 'volume', ...elsewhere]);

    for (const hindrance of [...inApp, 'exactAlarms']) await remedy(hindrance);
    expect(list(rig)).toEqual(elsewhere);
    expect(rig.outputs.settingsOpened).toBe('exactAlarms');
  });

  test('a fit phone lists nothing, unless it refuses to run in the background', async () => {
    const keepAlive = { setRunning: async () => {} };
    const rig = await anchored({ adapters: () => ({ keepAlive }) });
    await rig.services.alarm.inspect();
    expect(list(rig)).toEqual([]);
    keepAlive.setRunning = () => Promise.reject(new Error('refused'));
    await rig.restart();
    expect(list(rig)).toEqual(['screenOnOnly']);
  });
});
