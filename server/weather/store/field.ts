import type { Quantity } from '../../../src/domain/weather/frame';
import type { Lattice, Places } from '../../../src/domain/weather/lattice';

/** Some models give gusts as components, which the store combines into `gustKn`. */
export type FieldQuantity = Quantity | 'gustEastwardKn' | 'gustNorthwardKn';

export interface FieldLabel {
  quantity: FieldQuantity;
  /** Used only where no other run has a value. */
  isFallback: boolean;
  lattice: Lattice;
  runMs: number;
  validMs: number;
}

/** One quantity of one model run at one time. */
export interface Field extends FieldLabel {
  /** NaN where it has no value. */
  at(places: Places): Float32Array;
}

export interface DecodedFile {
  fields: Field[];
  /** Why some of its fields were left out, if any were. */
  skipReason: string | null;
  close(): Promise<void>;
}
