/** Conditions that can keep an alarm from being heard, in order of severity. */
export const READINESS_ISSUES = [
  'notSaved',
  'backgroundRefused',
  'preciseLocation',
  'backgroundLocation',
  'notifications',
  'mediaVolume',
  'alarmVolume',
  'silentSwitch',
  'doNotDisturb',
  'battery',
  'exactAlarms',
  'batteryOptimisation',
] as const;

export type ReadinessIssue = (typeof READINESS_ISSUES)[number];

/** A volume below this, on a scale of 0 to 1, is a readiness issue. */
export const LOW_VOLUME = 0.5;
