export type RelayPort = object;
