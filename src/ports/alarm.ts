export type AlarmPort = object;
