import NetInfo from '@react-native-community/netinfo';
import { addBatteryStateListener, BatteryState, getPowerStateAsync } from 'expo-battery';
import { AppState } from 'react-native';

import type { ClockPort } from '../ports/clock';
import type { Battery, DevicePort } from '../ports/device';
import type { LoggerPort } from '../ports/logger';

/** Android announces the level only as it crosses the system's own "low" mark. */
const BATTERY_POLL_PERIOD_MS = 30_000;

async function readBattery(): Promise<Battery | null> {
  const { batteryLevel, batteryState } = await getPowerStateAsync();
  if (batteryLevel < 0) return null;
  const charging = batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL;
  return { pct: Math.round(batteryLevel * 100), charging };
}

export const createNativeDevice = (clock: ClockPort, logger: LoggerPort): DevicePort => ({
  watchForeground(onChange) {
    // On iOS "inactive" is still on screen, under a system dialog or the control centre.
    const reportState = (state: string) => onChange(state !== 'background');
    const subscription = AppState.addEventListener('change', reportState);
    reportState(AppState.currentState);
    return () => subscription.remove();
  },

  watchNetwork(onChange) {
    // By default, NetInfo polls a Google address to test for internet access.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected, details }) =>
      onChange({
        connected: isConnected !== false,
        metered: details?.isConnectionExpensive === true,
      }),
    );
  },

  watchBattery(onChange) {
    function reportBattery(): void {
      readBattery().then(onChange, (error) => {
        logger.logError('device', 'read battery', error);
        onChange(null);
      });
    }
    const stopPolling = clock.every(BATTERY_POLL_PERIOD_MS, reportBattery);
    const subscription = addBatteryStateListener(reportBattery);
    reportBattery();
    return () => {
      stopPolling();
      subscription.remove();
    };
  },
});
