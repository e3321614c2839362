import { trueFromMagnetic } from '../angles';

/**
 * How far a heading can be trusted. Where several apply, the first in this list is reported.
 *
 * - `waiting`: the sensors are off or starting.
 * - `interference`: the magnetic field is implausible.
 * - `noCompass`: the sensors are on and give no direction.
 * - `cogMismatch`: the heading has disagreed with a steady COG for a minute.
 * - `offMount`: the phone has left its levelled mount, so the heading is that of the phone as held.
 * - `turned`: a levelled flat phone may have been turned away from the centreline.
 */
export type HeadingQuality =
  'waiting' | 'interference' | 'noCompass' | 'cogMismatch' | 'offMount' | 'turned' | 'good';

export interface QualifiedHeading {
  hdgMagDeg: number | null;
  headingQuality: HeadingQuality;
  variationDeg: number | null;
}

/** The bow's true heading, or null unless it is fit to prefill, plot or save with no warning. */
export function getTrustedHeadingDeg(heading: QualifiedHeading): number | null {
  const { hdgMagDeg, headingQuality, variationDeg } = heading;
  if (headingQuality !== 'good' || hdgMagDeg === null || variationDeg === null) return null;
  return trueFromMagnetic(hdgMagDeg, variationDeg);
}

/** Whether the compass cannot be trusted to find north, however the phone is held. */
export const isCompassUnusable = (quality: HeadingQuality) =>
  quality === 'interference' || quality === 'noCompass' || quality === 'cogMismatch';

/** What turns a dial. With null, north is up. */
export type DirectionSource = 'compass' | 'cog' | null;

/** An arrow follows the compass, or COG if the compass is missing or disturbed. */
export function getArrowSource(quality: HeadingQuality, hasCog: boolean): DirectionSource {
  if (isCompassUnusable(quality)) return hasCog ? 'cog' : null;
  return quality === 'waiting' ? null : 'compass';
}
