import { isBody, type Seamark } from '../domain/seamarks/seamark';
import type { LengthUnit } from '../domain/settings';
import { t } from '../i18n';
import { seamarks } from '../i18n/en/seamarks';
import { formatShortNumber } from './numbers';
import { formatLength, getUnitSymbol } from './quantities';

const hasKey = <Table extends object>(table: Table, key = ''): key is keyof Table & string =>
  Object.hasOwn(table, key);

const capitalizeText = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** OpenStreetMap allows any tag value. One that the catalogue lacks is shown as it was mapped. */
function translateTagValue(
  table: 'types' | 'categories' | 'colours' | 'fogSignals',
  value: string,
): string {
  const defaultValue = value.replaceAll('_', ' ');
  if (!Object.hasOwn(seamarks[table], value)) return defaultValue;
  return t(`seamarks.${table}.${value}`, { defaultValue });
}

/** The side or quadrant that names a lateral or cardinal mark. */
function getNamingCategory({ kind, category }: Seamark) {
  const isNamedByCategory = kind === 'lateral' || kind === 'cardinal';
  return isNamedByCategory && hasKey(seamarks.buoy, category) ? category : null;
}

/** Such as "Starboard-hand buoy". */
export function formatMarkKind(mark: Seamark): string {
  const { kind, type, symbol } = mark;
  const structure = type.startsWith('buoy') ? 'buoy' : 'beacon';
  if (hasKey(seamarks.buoy, kind)) {
    return t(`seamarks.${structure}.${getNamingCategory(mark) ?? kind}`);
  }
  if (hasKey(seamarks.symbols, symbol)) return t(`seamarks.symbols.${symbol}`);
  if (kind === 'other' || (kind === 'light' && isBody(symbol))) {
    return capitalizeText(translateTagValue('types', type));
  }
  return t(`seamarks.kinds.${kind}`);
}

const formatColours = (colours: string) =>
  colours
    .split(';')
    .map((colour) => translateTagValue('colours', colour))
    .join('-');

function formatLightHeight(heightM: number, lengthUnit: LengthUnit): string {
  const decimals = lengthUnit === 'm' && !Number.isInteger(heightM) ? 1 : 0;
  return t('seamarks.lightHeight', { height: formatLength(heightM, lengthUnit, decimals).text });
}

const formatLightRange = (rangeNm: number) =>
  t('seamarks.lightRange', { range: `${formatShortNumber(rangeNm)} ${getUnitSymbol('nm')}` });

/** The mark's other properties, its light sectors and its note, each as one line. */
export function formatMarkDetails(mark: Seamark, lengthUnit: LengthUnit): string[] {
  const { category, colours, lightHeightM, lightRangeNm, sectors, fogSignal, racon, note } = mark;
  const isCategoryInKindText = getNamingCategory(mark) !== null || mark.symbol === 'mooringBuoy';
  const properties = [
    category && !isCategoryInKindText && translateTagValue('categories', category),
    colours && formatColours(colours),
    lightHeightM && formatLightHeight(lightHeightM, lengthUnit),
    lightRangeNm && formatLightRange(lightRangeNm),
    fogSignal && t('seamarks.fogSignal', { signal: translateTagValue('fogSignals', fogSignal) }),
    racon !== undefined && t('seamarks.racon', { letter: racon }).trim(),
  ].flatMap((property) => (property ? capitalizeText(property) : []));
  return [properties.join(' · '), sectors && t('seamarks.sectors', { sectors }), note].flatMap(
    (line) => line || [],
  );
}
