export interface HapticsPort {
  /** A light confirmation. */
  tap(): void;
  /** Strong enough to feel through a glove. */
  alert(): void;
}
