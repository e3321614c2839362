/** From `start` up to but not including `end`, which is Infinity for a file's last message. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Fields as an inventory names them, `NAME:level`. */
export interface FieldSelection {
  required: string[];
  optional: string[];
}

/**
 * The parts of a GRIB file that hold the selected fields, from its `.idx` inventory, whose lines read
 * `number:byteOffset:d=YYYYMMDDHH:NAME:level:step:`. Null if the run lacks a required one.
 */
export function findByteRanges(
  inventory: string,
  runStamp: string,
  { required, optional }: FieldSelection,
): ByteRange[] | null {
  const lines = [...inventory.matchAll(/^[\d.]+:(\d+):d=(\d{10})\d*:([^:\n]+:[^:\n]+):/gm)].map(
    ([, offset, run, field = '']) => ({ start: Number(offset), run, field }),
  );
  const selected = lines.filter(
    ({ run, field }) => run === runStamp && [...required, ...optional].includes(field),
  );
  if (!required.every((name) => selected.some(({ field }) => field === name))) return null;

  const ranges: ByteRange[] = [];
  for (const { start } of selected) {
    // Two fields of one message share an offset.
    const end = lines.find((line) => line.start > start)?.start ?? Infinity;
    const previous = ranges.at(-1);
    if (previous && start <= previous.end) previous.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}
