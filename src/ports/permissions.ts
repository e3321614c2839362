export const PERMISSION_KINDS = [
  'location',
  'locationServices',
  'preciseLocation',
  'backgroundLocation',
  'notifications',
  'camera',
] as const;

export type PermissionKind = (typeof PERMISSION_KINDS)[number];
export type Grant = 'granted' | 'denied' | 'unasked';

export interface PermissionsPort {
  check(kind: PermissionKind): Promise<Grant>;
  /** Shows the system's question, if it still asks one, and resolves once it is answered. */
  request(kind: PermissionKind): Promise<void>;
  /** Opens the page of the phone's settings where this can be changed. */
  openSettings(kind: PermissionKind): Promise<void>;
}
