import type { AlarmPort, Restriction } from '../../src/ports/alarm';
import type { FakeDevice } from './fakeDevice';

const VOLUME_CONDITIONS = { media: 'volume', alarm: 'alarmVolume' } as const;

export const createMemoryAlarm = ({ conditions, outputs }: FakeDevice): AlarmPort => ({
  async setSound(sound) {
    if (sound !== outputs.getState().sound) outputs.setState({ sound });
  },
  async setVibration(sound) {
    const vibrating = sound !== null;
    if (vibrating !== outputs.getState().vibrating) outputs.setState({ vibrating });
  },
  getVolume: async (stream) => conditions.getState()[VOLUME_CONDITIONS[stream]],
  setVolume: async (stream, level) => conditions.setState({ [VOLUME_CONDITIONS[stream]]: level }),
  async getRestrictions() {
    const { silentSwitch, doNotDisturb, exactAlarms, batteryOptimised } = conditions.getState();
    const restrictions: Restriction[] = [];
    if (silentSwitch) restrictions.push('silentSwitch');
    if (doNotDisturb) restrictions.push('doNotDisturb');
    if (!exactAlarms) restrictions.push('exactAlarms');
    if (batteryOptimised) restrictions.push('batteryOptimisation');
    return restrictions;
  },
  openSettings: async (settingsOpened) => outputs.setState({ settingsOpened }),
});
