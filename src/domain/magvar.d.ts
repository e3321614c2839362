declare module 'magvar' {
  /** Angles are in degrees, and the strength `f` is in nT. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; inclination: number; f: number };
}
