import type { AlarmCause } from '../domain/anchor/alarmPatterns';

export interface Notification {
  /** Showing or scheduling an id again replaces it. */
  id: string;
  /** `ongoing` is silent and stays; `news` chimes once; `alarm` is as loud as the platform allows. */
  kind: 'ongoing' | 'news' | 'alarm';
  title: string;
  body: string;
  /** The siren of an `alarm`; dragging's if none is given. */
  siren?: AlarmCause;
  /** Updates the text of a `news` notification with no sound or banner. */
  isSilent?: boolean;
  /** Adds a MOB button, whose press the entry point hands to the MOB service. */
  withMob?: boolean;
}

export interface NotificationsPort {
  show(notification: Notification): Promise<void>;
  /** The system shows it after the delay, even if the app has died. */
  schedule(notification: Notification, delayMs: number): Promise<void>;
  /** Removes it, shown or scheduled. */
  cancel(id: string): Promise<void>;
}
