const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });

export const CameraView = jest.fn(() => null);

export const Camera = {
  getCameraPermissionsAsync: jest.fn(granted),
  requestCameraPermissionsAsync: jest.fn(granted),
};
