import PQueue from 'p-queue';

/** Runs tasks one at a time, in order. A rejected task does not stop the ones behind it. */
export const createSerialQueue = (): PQueue => new PQueue({ concurrency: 1 });
