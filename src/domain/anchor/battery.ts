const WARNING_THRESHOLDS_PCT = [20, 10, 5];

/** 0 while charging or at 20% or more; otherwise 1, 2 or 3 below 20%, 10% or 5%. */
export function getLowBatteryLevel(battery: { pct: number; charging: boolean } | null): number {
  if (!battery || battery.charging) return 0;
  return WARNING_THRESHOLDS_PCT.filter((thresholdPct) => battery.pct < thresholdPct).length;
}
