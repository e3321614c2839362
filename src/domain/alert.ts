import type { ReadinessIssue } from './anchor/readinessIssues';
import type { Role } from './anchor/watch';
import type { ArrivalKind } from './navigation/activeRoute';
import type { LinkLossCause } from './relay/remoteWatch';

/** What is known now. The fields change while the alarm rings. */
interface AlarmFacts {
  /** From the anchor to the boat's last known position. */
  distM: number | null;
  /** The age of that position. Null while it is current. */
  positionAgeS: number | null;
  /** The cause no longer holds. The alarm still rings until it is acknowledged. */
  isResolved: boolean;
}

/** An alert that covers the screen and rings until it is acknowledged. */
export type AnchorAlarm = AlarmFacts &
  (
    | { kind: 'dragging'; isSectorAlarm: boolean }
    | { kind: 'no-fix' }
    | { kind: 'remote-dragging'; isSectorAlarm: boolean }
    | { kind: 'remote-no-fix' }
    | { kind: 'link-lost'; cause: LinkLossCause; messageAgeS: number }
  );

export interface ArrivalAlert {
  kind: 'arrival';
  arrivalKind: ArrivalKind;
  name: string;
  /** Null at the destination. */
  nextName: string | null;
}

/** A condition that needs the user's attention. At most one of each `kind` is active. */
export type Alert =
  | AnchorAlarm
  | ArrivalAlert
  | { kind: 'start-failed'; features: string }
  | { kind: 'mob' }
  | { kind: 'sound-test' }
  | { kind: 'not-saved' }
  | { kind: 'track-not-saved' }
  | { kind: 'foreground-only'; reason: 'background' | 'location' }
  | { kind: 'battery'; pct: number }
  | { kind: 'boat-battery'; pct: number }
  | { kind: 'watcher-gone' }
  | { kind: 'watcher-not-told' }
  | { kind: 'not-armed'; role: Role }
  | { kind: 'not-ready'; issue: ReadinessIssue };

export type AlertKind = Alert['kind'];
