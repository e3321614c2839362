import { randomUUID } from 'node:crypto';
import { readSync } from 'node:fs';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { resample } from '../../../src/domain/weather/lattice';
import type { Field, FieldLabel, FieldQuantity } from './field';

const UNKNOWN = -32_768;

/** Lets 16 bits reach 400 on either side of the origin. */
const SCALE = 1638;

const getOrigin = (quantity: FieldQuantity) => (quantity === 'pressureHpa' ? 1000 : 0);

/**
 * A value in 16 bits, as its signed square root. That is good to 0.01 in a hurricane and far finer
 * near zero, so that the faintest breeze keeps its direction.
 */
export function encodeValue(quantity: FieldQuantity, value: number): number {
  const offset = value - getOrigin(quantity);
  const root = Math.round(Math.sqrt(Math.abs(offset)) * SCALE);
  return root < -UNKNOWN ? Math.sign(offset) * root : UNKNOWN;
}

const decodeValue = (origin: number, stored = UNKNOWN) =>
  stored === UNKNOWN ? NaN : origin + (stored * Math.abs(stored)) / SCALE ** 2;

/**
 * Reads only the rows that are asked for, and remembers the last odd and the last even one. Reads
 * are synchronous: a grid takes thousands, each far quicker than a trip through the thread pool.
 */
function createNodeReader(
  fd: number,
  startByte: number,
  { quantity, lattice: { cols } }: FieldLabel,
) {
  const origin = getOrigin(quantity);
  const twoRows = new Int16Array(2 * cols);
  const rowBytes = twoRows.byteLength / 2;
  const cachedRowIndexes = [-1, -1];
  return (row: number, col: number) => {
    const slot = row % 2;
    if (cachedRowIndexes[slot] !== row)
      readSync(fd, twoRows, slot * rowBytes, rowBytes, startByte + row * rowBytes);
    cachedRowIndexes[slot] = row;
    return decodeValue(origin, twoRows[slot * cols + col]);
  };
}

/** A temporary file of decoded fields. It has no name, so even a killed relay leaves nothing. */
export async function openScratch() {
  const path = join(tmpdir(), `lubberline-forecast-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  let sizeBytes = 0;

  return {
    /** `nodes` holds values from `encodeValue`, in the lattice's order. */
    async add(label: FieldLabel, nodes: Int16Array): Promise<Field> {
      const startByte = sizeBytes;
      sizeBytes += nodes.byteLength;
      await file.appendFile(new Uint8Array(nodes.buffer));
      return {
        ...label,
        at: (places) =>
          resample(label.lattice, createNodeReader(file.fd, startByte, label), places),
      };
    },
    close: () => file.close(),
  };
}
