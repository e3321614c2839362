import * as z from 'zod/mini';

import { STALE_AFTER_MS } from '../fix/fix';

export const savedPositionSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accM: z.nullable(z.number()),
  /** When it was measured, on the phone's wall clock. */
  wallMs: z.number(),
});

/** The position behind every figure of the anchor watch. */
export interface BoatPosition extends z.infer<typeof savedPositionSchema> {
  monoMs: number;
}

export const toSavedPosition = ({ monoMs: _monoMs, ...saved }: BoatPosition) => saved;

/** Only wall time counts deep sleep, and only monotonic time survives a clock that is set back. */
export const getPositionAgeMs = (
  position: Pick<BoatPosition, 'wallMs' | 'monoMs'>,
  nowMs: number,
  monoMs: number,
): number => Math.max(0, nowMs - position.wallMs, monoMs - position.monoMs);

export const isPositionLive = (position: BoatPosition, nowMs: number, monoMs: number): boolean =>
  getPositionAgeMs(position, nowMs, monoMs) <= STALE_AFTER_MS;
