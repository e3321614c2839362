export interface InstrumentProps {
  /** Keeps test IDs unique where a second screen shows the same instrument. */
  testIDPrefix?: string;
}

/** The width of `326°M` in figures. The main readings reserve it, so that they share one size. */
export const MAIN_READING_CHARS = 4.5;
