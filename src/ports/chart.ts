export type ChartPort = object;
