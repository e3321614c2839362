/** A phone that runs flat makes no noise at all, so the warning comes again as it gets nearer. */
const WARN_UNDER_PCT = [20, 10, 5];

/** 0 while the battery is no worry; then 1, 2 and 3 as it falls under 20%, 10% and 5%. */
export const batteryWorry = (battery: { pct: number; charging: boolean } | null): number =>
  battery && !battery.charging ? WARN_UNDER_PCT.filter((pct) => battery.pct < pct).length : 0;
