export const network = { isConnected: true };

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    listener(network);
    return () => {};
  },
};
