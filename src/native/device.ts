import NetInfo from '@react-native-community/netinfo';
import { addBatteryStateListener, BatteryState, getPowerStateAsync } from 'expo-battery';
import { AppState } from 'react-native';

import type { Battery, DevicePort } from '../ports/device';

/** Android announces the level only as it crosses the system's own "low" mark. */
const READ_BATTERY_EVERY_MS = 30_000;

async function readBattery(): Promise<Battery | null> {
  const { batteryLevel, batteryState } = await getPowerStateAsync();
  if (batteryLevel < 0) return null;
  const charging = batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL;
  return { pct: Math.round(batteryLevel * 100), charging };
}

export const createNativeDevice = (): DevicePort => ({
  watchForeground(onChange) {
    // On iOS "inactive" is still on screen, under a system dialog or the control centre.
    const report = (state: string) => onChange(state !== 'background');
    const subscription = AppState.addEventListener('change', report);
    report(AppState.currentState);
    return () => subscription.remove();
  },

  watchNetwork(onChange) {
    // Left alone, NetInfo keeps calling a Google address to see whether the internet answers.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },

  watchBattery(onChange) {
    const read = () => void readBattery().then(onChange, () => onChange(null));
    const timer = setInterval(read, READ_BATTERY_EVERY_MS);
    const subscription = addBatteryStateListener(read);
    read();
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  },
});
