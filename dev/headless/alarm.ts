import type { AlarmPort, Restriction } from '../../src/ports/alarm';
import type { Handset } from './handset';

export const createMemoryAlarm = ({ conditions, outputs }: Handset): AlarmPort => ({
  async setSound(sound) {
    if (sound !== outputs.getState().sound) outputs.setState({ sound });
  },
  async setVibration(sound) {
    const vibrating = sound !== null;
    if (vibrating !== outputs.getState().vibrating) outputs.setState({ vibrating });
  },
  getVolume: async () => conditions.getState().volume,
  setVolume: async (volume) => conditions.setState({ volume }),
  async restrictions() {
    const { exactAlarms, batteryOptimised } = conditions.getState();
    const inForce: Restriction[] = [];
    if (!exactAlarms) inForce.push('exactAlarms');
    if (batteryOptimised) inForce.push('batteryOptimisation');
    return inForce;
  },
  openSettings: async (settingsOpened) => outputs.setState({ settingsOpened }),
});
