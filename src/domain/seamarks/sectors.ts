import type { Feature, Geometry, Position } from 'geojson';

import { toRad, wrap360 } from '../angles';
import { lonNear } from '../chart/bounds';
import { destination, type LatLon } from '../geodesy';
import { M_PER_NM } from '../units';
import { formatBearing, formatColourLetters, getFlare } from './light';
import { hasDirection, isObscured, isSector, type Light, type SectorLight } from './lightTags';
import type { Seamark, Sector } from './seamark';
import { EXCLUDED_MIN_ZOOM } from './tileset';
import { roundToDecimals } from './units';

const SECTOR_MIN_ZOOM = 12;

/** Scaled by the cosine of the latitude, this is 84 px at zoom 13 everywhere. */
const EQUATOR_ARC_RADIUS_M = 800;

/** Arcs that would overlap go on concentric rings, this fraction of the radius apart. */
const ARC_SPACING = 0.4;
const ARC_STEP_DEG = 6;

/** The distance of an arc's letter from the light, as a multiple of the arc's radius. */
const LABEL_RADIUS_FACTOR = 1.2;

/** Rays of a light's full range would cover a coast that has many sector lights. */
const MAX_RAY_LENGTH_NM = 2;

/** The position `distanceM` from `origin` at which `origin` bears `fromSeawardDeg`. */
function getSeawardPosition(origin: LatLon, fromSeawardDeg: number, distanceM: number): Position {
  const { lat, lon } = destination(origin, fromSeawardDeg + 180, distanceM);
  return [roundToDecimals(lonNear(lon, origin.lon), 6), roundToDecimals(lat, 6)];
}

const getWidthDeg = ({ startDeg, endDeg }: SectorLight) => wrap360(endDeg - startDeg);

const isOverlapping = (a: SectorLight, b: SectorLight) =>
  wrap360(a.startDeg - b.startDeg) < getWidthDeg(b) ||
  wrap360(b.startDeg - a.startDeg) < getWidthDeg(a);

function createArc(origin: LatLon, sector: SectorLight, radiusM: number): Position[] {
  const widthDeg = getWidthDeg(sector);
  const stepCount = Math.ceil(widthDeg / ARC_STEP_DEG);
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    getSeawardPosition(origin, sector.startDeg + (widthDeg * step) / stepCount, radiusM),
  );
}

type SectorPart = Pick<Sector, 'part' | 'sectorColour' | 'label'> & { geometry: Geometry };

/** A label is a point of its own, since an engine drops text that is longer than its line. */
const createLabelPart = (coordinates: Position, label: string): SectorPart => ({
  part: 'label',
  label,
  geometry: { type: 'Point', coordinates },
});

function createArcParts(origin: LatLon, lights: Light[], baseRadiusM: number): SectorPart[] {
  const sectors = lights.filter(isSector).filter((sector) => !isObscured(sector));
  const rings: SectorLight[][] = [];
  for (const sector of sectors) {
    const freeRing = rings.find((ring) => !ring.some((other) => isOverlapping(sector, other)));
    if (freeRing) freeRing.push(sector);
    else rings.push([sector]);
  }
  return rings.flatMap((ring, ringIndex) => {
    const radiusM = baseRadiusM * (1 + ARC_SPACING * ringIndex);
    return ring.flatMap((sector): SectorPart[] => {
      const middleDeg = sector.startDeg + getWidthDeg(sector) / 2;
      return [
        {
          part: 'arc',
          sectorColour: getFlare([sector]),
          geometry: { type: 'LineString', coordinates: createArc(origin, sector, radiusM) },
        },
        createLabelPart(
          getSeawardPosition(origin, middleDeg, radiusM * LABEL_RADIUS_FACTOR),
          formatColourLetters([sector]),
        ),
      ];
    });
  });
}

/** One ray for each sector limit and each direction. A direction is labelled with its bearing. */
function createRayParts(origin: LatLon, lights: Light[], lengthM: number): SectorPart[] {
  const directionalLights = lights.filter(hasDirection);
  const bearingsDeg = [
    ...lights.filter(isSector).flatMap(({ startDeg, endDeg }) => [startDeg, endDeg]),
    ...directionalLights.map(({ directionDeg }) => directionDeg),
  ];
  const coordinates = [...new Set(bearingsDeg.map(wrap360))].map((bearingDeg) => [
    [origin.lon, origin.lat],
    getSeawardPosition(origin, bearingDeg, lengthM),
  ]);
  return [
    { part: 'rays', geometry: { type: 'MultiLineString', coordinates } },
    ...directionalLights.map((light) =>
      createLabelPart(
        getSeawardPosition(origin, light.directionDeg, lengthM / 3),
        `${formatColourLetters([light])} ${formatBearing(light.directionDeg)}`.trim(),
      ),
    ),
  ];
}

/** The features of the sectors layer for the `lights` of `mark`, which is at `origin`. */
export function createSectorFeatures(origin: LatLon, mark: Seamark, lights: Light[]): Feature[] {
  if (!mark.sectors && !mark.lightDirections) return [];
  const radiusM = EQUATOR_ARC_RADIUS_M * Math.cos(toRad(origin.lat));
  const rayLengthNm = Math.min(mark.lightRangeNm ?? Infinity, MAX_RAY_LENGTH_NM);
  const markJson = JSON.stringify(mark);
  return [
    ...createArcParts(origin, lights, radiusM),
    ...createRayParts(origin, lights, Math.max(rayLengthNm * M_PER_NM, radiusM)),
  ].map(({ geometry, part, sectorColour, label }) => ({
    type: 'Feature',
    geometry,
    properties: {
      part,
      sectorColour,
      label,
      lightLat: origin.lat,
      lightLon: origin.lon,
      markJson: part === 'label' ? undefined : markJson,
      sectorMinZoom: SECTOR_MIN_ZOOM,
      minZoom: EXCLUDED_MIN_ZOOM,
    },
  }));
}
