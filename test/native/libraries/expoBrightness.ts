export const getBrightnessAsync = async () => 0.7;
export const setBrightnessAsync = jest.fn(async () => {});
export const restoreSystemBrightnessAsync = jest.fn(async () => {});
