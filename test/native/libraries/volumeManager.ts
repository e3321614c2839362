export const speaker = { volume: 0.6 };

export const VolumeManager = {
  getVolume: async () => ({ ...speaker }),
  setVolume: jest.fn(async (volume) => void (speaker.volume = volume)),
};
