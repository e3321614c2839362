function sensor() {
  const listeners = new Set();
  return {
    listeners,
    emit: (measurement) => listeners.forEach((listener) => listener(measurement)),
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setUpdateInterval: jest.fn(),
    isAvailableAsync: jest.fn(async () => true),
    requestPermissionsAsync: jest.fn(),
  };
}

export const Accelerometer = sensor();
export const Magnetometer = sensor();
export const DeviceMotion = { ...sensor(), Gravity: 9.80665 };
