import type { HarmonicConstituent, Station } from '@neaps/tide-database';

import { wrap180, wrap360 } from '../../src/domain/angles';
import { distanceM } from '../../src/domain/geodesy';
import { getRegionKey, type TideRegion } from '../../src/domain/tides/region';
import { CHART_DATUMS, type Harmonics, type TideStation } from '../../src/domain/tides/station';
import { M_PER_NM } from '../../src/domain/units';
import { isInlandGauge } from './inlandGauges';
import { correctStationName } from './stationNames';

/** Sources that publish their stations' chart datums. */
const OFFICIAL_ID = /^(noaa|kartverket)\//;

/** A derived station this near to an official one is left out as its duplicate. */
const DUPLICATE_DISTANCE_M = 3 * M_PER_NM;

/** The longitude of the solar perigee, which moves 1.7° in a century. */
const SOLAR_PERIGEE_DEG = 283.4;

const roundToDecimals = (value: number, decimals: number) => Number(value.toFixed(decimals));

function isEligible(station: Station): boolean {
  if (station.kind !== 'tide' || !station.license.commercial_use) return false;
  // An office publishes a table for each of its stations, however near they are to each other.
  const isOfficialDuplicate =
    OFFICIAL_ID.test(station.id) && station.quality?.reason === 'duplicate';
  if (!station.quality?.accepted && !isOfficialDuplicate) return false;
  return !isInlandGauge(station);
}

/** Kartverket counts its annual constituent, of up to 0.15 m, from the solar perigee. */
const normalizeConstituent = (constituent: HarmonicConstituent): HarmonicConstituent =>
  constituent.name === 'SA_KV'
    ? { ...constituent, name: 'SA', phase: constituent.phase + SOLAR_PERIGEE_DEG }
    : constituent;

/** Null without constituents or a chart datum. A subordinate station gives its reference's. */
function readHarmonics(station: Station): Harmonics | null {
  const datum = CHART_DATUMS.find((name) => name === station.chart_datum);
  const datumLevelM = datum && station.datums[datum];
  const seaLevelM = station.datums.MSL;
  if (!datum || datumLevelM === undefined || seaLevelM === undefined) return null;
  const constituents = station.harmonic_constituents
    .map(normalizeConstituent)
    .filter(({ amplitude }) => Math.round(amplitude * 1000) > 0);
  if (constituents.length === 0) return null;
  return {
    datum,
    meanLevelM: roundToDecimals(seaLevelM - datumLevelM, 3),
    names: constituents.map(({ name }) => name),
    amplitudesMm: constituents.map(({ amplitude }) => Math.round(amplitude * 1000)),
    phasesDecideg: constituents.map(({ phase }) => Math.round(wrap360(phase) * 10)),
  };
}

function convertStation(station: Station): TideStation | null {
  const harmonics = readHarmonics(station);
  if (!harmonics) return null;
  const { id, name, attribution, source, offsets } = station;
  return {
    id,
    name: correctStationName(name),
    lat: roundToDecimals(station.latitude, 4),
    lon: roundToDecimals(wrap180(station.longitude), 4),
    // The attribution of public-domain data does not name its source.
    credit: attribution.includes(source.name) ? attribution : `${source.name}. ${attribution}`,
    isEstimate: !OFFICIAL_ID.test(id),
    harmonics,
    offsets: offsets && {
      time: offsets.time,
      height: {
        high: roundToDecimals(offsets.height.high, 3),
        low: roundToDecimals(offsets.height.low, 3),
        type: offsets.height.type,
      },
    },
  };
}

/** The database's stations that the app may show. */
export function selectStations(databaseStations: Station[]): TideStation[] {
  const stations = databaseStations
    .filter(isEligible)
    .flatMap((station) => convertStation(station) ?? []);
  const officialStations = stations.filter((station) => !station.isEstimate);
  const isBesideOfficialStation = (station: TideStation) =>
    officialStations.some((official) => distanceM(station, official) < DUPLICATE_DISTANCE_M);
  return stations.filter((station) => !station.isEstimate || !isBesideOfficialStation(station));
}

function groupStations(stations: TideStation[], getKey: (station: TideStation) => string) {
  const groups = new Map<string, [TideStation, ...TideStation[]]>();
  for (const station of stations) {
    const key = getKey(station);
    const group = groups.get(key);
    if (group) group.push(station);
    else groups.set(key, [station]);
  }
  return [...groups.values()];
}

const encodeRegion = (stations: TideStation[]): TideRegion =>
  groupStations(stations, ({ credit }) => credit).map((sourceStations) => ({
    credit: sourceStations[0].credit,
    isEstimate: sourceStations[0].isEstimate,
    groups: groupStations(sourceStations, ({ harmonics }) => JSON.stringify(harmonics)).map(
      (group) => ({
        harmonics: group[0].harmonics,
        sites: group.map(({ id, name, lat, lon, offsets }) => ({ id, name, lat, lon, offsets })),
      }),
    ),
  }));

export const encodeRegions = (stations: TideStation[]): { key: string; region: TideRegion }[] =>
  groupStations(stations, getRegionKey).map((group) => ({
    key: getRegionKey(group[0]),
    region: encodeRegion(group),
  }));
