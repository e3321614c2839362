let running = false;

export default {
  isRunning: () => running,
  start: jest.fn(async () => void (running = true)),
  stop: jest.fn(async () => void (running = false)),
};
