export type SharePort = object;
