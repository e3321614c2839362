export type ScannerPort = object;
