export const { BatteryState } = jest.requireActual('expo-battery');

export const power = { batteryLevel: 0.86, batteryState: BatteryState.CHARGING };

export const getPowerStateAsync = async () => ({ ...power });
export const addBatteryStateListener = () => ({ remove() {} });
