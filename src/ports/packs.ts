export type PacksPort = object;
