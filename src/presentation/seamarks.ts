import type { ChartPick } from '../domain/seamarks/pick';
import { isBody, type FeatureDetails, type Seamark, type Zone } from '../domain/seamarks/seamark';
import type { LengthUnit } from '../domain/settings';
import { convertFromMetres } from '../domain/units';
import { t } from '../i18n';
import { seamarks } from '../i18n/en/seamarks';
import { formatDayMonth, formatMonth } from './dates';
import { formatShortNumber } from './numbers';
import { formatPosition } from './position';
import { formatLength, getUnitSymbol } from './quantities';

type TagTable =
  | 'types'
  | 'categories'
  | 'colours'
  | 'fogSignals'
  | 'lightCategories'
  | 'restrictions'
  | 'statuses'
  | 'waterLevels';

type OptionalText = string | false | 0 | undefined;

const hasKey = <Table extends object>(table: Table, key = ''): key is keyof Table & string =>
  Object.hasOwn(table, key);

const capitalizeText = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const compactTexts = (texts: OptionalText[]) => texts.flatMap((text) => text || []);

const joinProperties = (texts: OptionalText[]) =>
  compactTexts(texts).map(capitalizeText).join(' · ');

const splitItems = (list: string | undefined) => list?.split(';') ?? [];

/** OpenStreetMap allows any tag value. One that the catalogue lacks is shown as it was mapped. */
function translateTagValue(table: TagTable, value: string): string {
  const defaultValue = value.replaceAll('_', ' ');
  if (!Object.hasOwn(seamarks[table], value)) return defaultValue;
  return t(`seamarks.${table}.${value}`, { defaultValue });
}

const translateItems = (table: TagTable, list: string | undefined) =>
  splitItems(list).map((value) => translateTagValue(table, value));

/** The side or quadrant that names a lateral or cardinal mark. */
function getNamingCategory({ kind, category }: Seamark) {
  const isNamedByCategory = kind === 'lateral' || kind === 'cardinal';
  return isNamedByCategory && hasKey(seamarks.buoy, category) ? category : null;
}

const isHazard = (kind: Seamark['kind']) =>
  kind === 'rock' || kind === 'wreck' || kind === 'obstruction';

/** Such as "Starboard-hand buoy". */
export function formatMarkKind(mark: Seamark): string {
  const { kind, type, symbol, waterLevel } = mark;
  const structure = type.startsWith('buoy') ? 'buoy' : 'beacon';
  if (hasKey(seamarks.buoy, kind)) {
    return t(`seamarks.${structure}.${getNamingCategory(mark) ?? kind}`);
  }
  if (isHazard(kind) && waterLevel) {
    return t('seamarks.hazard', {
      kind: t(`seamarks.kinds.${kind}`),
      waterLevel: translateTagValue('waterLevels', waterLevel),
    });
  }
  if (hasKey(seamarks.symbols, symbol)) return t(`seamarks.symbols.${symbol}`);
  if (kind === 'other' || (kind === 'light' && isBody(symbol))) {
    return capitalizeText(translateTagValue('types', type));
  }
  return t(`seamarks.kinds.${kind}`);
}

function formatLightHeight(heightM: number, lengthUnit: LengthUnit): string {
  const decimals = lengthUnit === 'm' && !Number.isInteger(heightM) ? 1 : 0;
  return t('seamarks.lightHeight', { height: formatLength(heightM, lengthUnit, decimals).text });
}

const formatRangeLimits = (limitsNm: number[]) =>
  `${limitsNm.map((rangeNm) => formatShortNumber(rangeNm)).join('–')} ${getUnitSymbol('nm')}`;

function formatLightRange({ lightRangeNm, lightRangesNm }: Seamark): OptionalText {
  if (!lightRangesNm) {
    return lightRangeNm && t('seamarks.lightRange', { range: formatRangeLimits([lightRangeNm]) });
  }
  const ranges = splitItems(lightRangesNm).map((item) => {
    const [colour = '', limits = ''] = item.split(':');
    return t('seamarks.colourRange', {
      colour: translateTagValue('colours', colour),
      range: formatRangeLimits(limits.split('-').map(Number)),
    });
  });
  return t('seamarks.lightRanges', { ranges: ranges.join(', ') });
}

/** Tiles round lengths to a centimetre, which must not turn a mapped 3 ft into 2.9 ft. */
const TILE_ROUNDING_M = 0.005;

/** Rounds down, so that a depth or clearance is never overstated. */
function formatLimit(lengthM: number, lengthUnit: LengthUnit): string {
  const tenths = Math.floor(10 * convertFromMetres(lengthM + TILE_ROUNDING_M, lengthUnit));
  return `${formatShortNumber(tenths / 10)} ${getUnitSymbol(lengthUnit)}`;
}

function formatDepth({ depthM }: FeatureDetails, lengthUnit: LengthUnit): OptionalText {
  if (depthM === undefined) return undefined;
  return depthM < 0
    ? t('seamarks.dryingHeight', { length: formatLength(-depthM, lengthUnit, 1).text })
    : t('seamarks.depth', { length: formatLimit(depthM, lengthUnit) });
}

const formatClearances = (mark: Seamark, lengthUnit: LengthUnit): OptionalText[] =>
  (['clearance', 'openClearance', 'clearanceWidth'] as const).map((name) => {
    const lengthM = mark[`${name}M`];
    return (
      lengthM !== undefined && t(`seamarks.${name}`, { length: formatLimit(lengthM, lengthUnit) })
    );
  });

const LEAP_YEAR = 2000;

function formatSeasonDate(date: string): string {
  const [, month, day] = /^(0[1-9]|1[0-2])(?:-([0-2]\d|3[01]))?$/.exec(date) ?? [];
  if (!month) return date;
  const timeMs = new Date(LEAP_YEAR, Number(month) - 1, Number(day ?? 1)).getTime();
  return day ? formatDayMonth(timeMs) : formatMonth(timeMs);
}

function formatSeason({ seasonStart, seasonEnd }: FeatureDetails): OptionalText {
  const start = seasonStart && formatSeasonDate(seasonStart);
  const end = seasonEnd && formatSeasonDate(seasonEnd);
  if (start && end) return t('seamarks.season', { start, end });
  return start ? t('seamarks.seasonStart', { start }) : end && t('seamarks.seasonEnd', { end });
}

/** The statuses that are not warnings, and the season. */
const formatStatuses = (details: FeatureDetails): OptionalText[] => [
  ...splitItems(details.status).map(
    (status) => !hasKey(seamarks.warnings, status) && translateTagValue('statuses', status),
  ),
  formatSeason(details),
];

const formatStatusWarnings = ({ status }: FeatureDetails): OptionalText[] =>
  splitItems(status).map(
    (item) => hasKey(seamarks.warnings, item) && t(`seamarks.warnings.${item}`),
  );

/** The mark's other properties, its light's bearings and its note, each as one line. */
export function formatMarkDetails(mark: Seamark, lengthUnit: LengthUnit): string[] {
  const { category, lightHeightM, lightDirections, sectors, fogSignal, racon, waterLevel } = mark;
  const isCategoryInKindText = getNamingCategory(mark) !== null || mark.symbol === 'mooringBuoy';
  return compactTexts([
    joinProperties([
      ...translateItems('restrictions', mark.restrictions),
      category && !isCategoryInKindText && translateTagValue('categories', category),
      waterLevel && !isHazard(mark.kind) && translateTagValue('waterLevels', waterLevel),
      formatDepth(mark, lengthUnit),
      ...formatClearances(mark, lengthUnit),
      translateItems('colours', mark.colours).join('-'),
      ...translateItems('lightCategories', mark.lightCategories),
      lightHeightM && formatLightHeight(lightHeightM, lengthUnit),
      formatLightRange(mark),
      fogSignal && t('seamarks.fogSignal', { signal: translateTagValue('fogSignals', fogSignal) }),
      racon !== undefined && t('seamarks.racon', { letter: racon }).trim(),
      ...formatStatuses(mark),
    ]),
    lightDirections && t('seamarks.lightDirections', { directions: lightDirections }),
    sectors && t('seamarks.sectors', { sectors }),
    mark.note,
  ]);
}

const formatZoneKind = ({ zoneKind, type }: Zone): string =>
  zoneKind === 'noAnchoring'
    ? t('seamarks.noAnchoringArea')
    : capitalizeText(translateTagValue('types', type));

function formatZoneDetails(zone: Zone, lengthUnit: LengthUnit): string[] {
  const isTypeInKindText = zone.zoneKind !== 'noAnchoring' || zone.type === 'restricted_area';
  return compactTexts([
    joinProperties([
      ...translateItems('restrictions', zone.restrictions),
      !isTypeInKindText && translateTagValue('types', zone.type),
      ...translateItems('categories', zone.categories),
      formatDepth(zone, lengthUnit),
      ...formatStatuses(zone),
    ]),
    ...formatStatusWarnings(zone),
    zone.note,
  ]);
}

function formatAdditionalZone(zone: Zone, lengthUnit: LengthUnit): string[] {
  const title = compactTexts([formatZoneKind(zone), zone.name]).join(' · ');
  return [t('seamarks.additionalZone', { title }), ...formatZoneDetails(zone, lengthUnit)];
}

/** The texts of the card for a mark, for lines and areas, or for a bare position. */
export function formatPick({ position, mark, zones = [] }: ChartPick, lengthUnit: LengthUnit) {
  if (mark) {
    return {
      name: mark.name,
      kind: formatMarkKind(mark),
      warnings: compactTexts([
        ...formatStatusWarnings(mark),
        mark.hasConflict && t('seamarks.conflict'),
      ]),
      // A light's character takes the place of the position among the card's figures.
      details: compactTexts([
        ...formatMarkDetails(mark, lengthUnit),
        mark.light && formatPosition(position),
      ]),
    };
  }
  const [zone, ...additionalZones] = zones;
  return {
    name: zone?.name,
    kind: zone ? formatZoneKind(zone) : t('chart.card.place'),
    warnings: [],
    details: [
      ...(zone ? formatZoneDetails(zone, lengthUnit) : []),
      ...additionalZones.flatMap((additionalZone) =>
        formatAdditionalZone(additionalZone, lengthUnit),
      ),
    ],
  };
}
