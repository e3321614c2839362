import { MPS_PER_KN } from '../../../src/domain/units';
import type { FieldLabel, FieldQuantity } from '../store/field';
import type { Message } from './messages';

type Level = 'surface' | 'sea level' | '2 m' | '10 m';

interface ParameterRule {
  quantity: FieldQuantity;
  /** In the forms that `listCodes` returns. */
  codes: string[];
  levels: Level[];
  isFallback?: true;
}

/** For a parameter whose code implies its height. Centres give these different levels. */
const ANY_LEVEL: Level[] = ['surface', 'sea level', '2 m', '10 m'];

/** Centres: 7 NCEP, 78 DWD, 82 SMHI, 88 MET Norway, 94 DMI, 98 ECMWF, 224 Austria, 233 Ireland. */
const RULES: ParameterRule[] = [
  { quantity: 'eastwardKn', codes: ['0/2/2', '33', '98:128.131'], levels: ['10 m'] },
  { quantity: 'northwardKn', codes: ['0/2/3', '34', '98:128.132'], levels: ['10 m'] },
  { quantity: 'eastwardKn', codes: ['98:128.165', '224:201.165'], levels: ANY_LEVEL },
  { quantity: 'northwardKn', codes: ['98:128.166', '224:201.166'], levels: ANY_LEVEL },
  // A wave model repeats the 10 m wind that drove it, with no height, no gusts and none over land.
  {
    quantity: 'eastwardKn',
    codes: ['0/2/2', '33'],
    levels: ['surface', 'sea level'],
    isFallback: true,
  },
  {
    quantity: 'northwardKn',
    codes: ['0/2/3', '34'],
    levels: ['surface', 'sea level'],
    isFallback: true,
  },
  {
    quantity: 'gustKn',
    codes: [
      '0/2/22',
      '192/128/123',
      '253.228',
      '7:2.180',
      '78:201.187',
      '82:1.228',
      '82:129.32',
      '82:130.131',
      '88:1.228',
      '94:1.228',
      '98:128.49',
      '98:128.123',
      '98:228.28',
      '98:228.29',
      '224:201.206',
      '233:1.228',
    ],
    levels: ANY_LEVEL,
  },
  { quantity: 'gustEastwardKn', codes: ['0/2/23', '253.162'], levels: ANY_LEVEL },
  { quantity: 'gustNorthwardKn', codes: ['0/2/24', '253.163'], levels: ANY_LEVEL },
  { quantity: 'waveM', codes: ['10/0/3', '100', '82:133.100', '98:140.229'], levels: ANY_LEVEL },
  { quantity: 'tempC', codes: ['0/0/0', '11', '98:128.130'], levels: ['2 m'] },
  { quantity: 'tempC', codes: ['98:128.167', '224:201.167'], levels: ANY_LEVEL },
  { quantity: 'pressureHpa', codes: ['0/3/0', '1'], levels: ['sea level'] },
  {
    quantity: 'pressureHpa',
    codes: ['0/3/1', '2', '82:130.1', '98:128.151', '224:201.151'],
    levels: ANY_LEVEL,
  },
];

const ECMWF = 98;
const JMA = 34;
const JMA_TABLE = 200;
/** Shared by the centres that run ALADIN or HARMONIE. */
const HARMONIE_TABLE = 253;
const FIRST_LOCAL_TABLE = 128;

/**
 * Edition 2 has `discipline/category/number`. Edition 1 has `centre:table.number`, `table.number`
 * and, if its table follows the WMO's, `number`.
 */
function listCodes(message: Message): string[] {
  if (message.edition === 2)
    return [`${message.discipline}/${message.parameterCategory}/${message.parameterNumber}`];

  const table = Number(message.table2Version);
  const parameter = message.indicatorOfParameter;
  const isLocalTable = table >= FIRST_LOCAL_TABLE;
  // A centre that uses ECMWF's tables names ECMWF as its sub-centre.
  const centre = isLocalTable && message.subCentre === ECMWF ? ECMWF : message.centre;
  const codes = [`${centre}:${table}.${parameter}`, `${table}.${parameter}`];
  const followsWmo =
    !isLocalTable || table === HARMONIE_TABLE || (centre === JMA && table === JMA_TABLE);
  return followsWmo ? [...codes, String(parameter)] : codes;
}

/** Code table 3 of edition 1, and code table 4.5 of edition 2. */
const EDITION_1_LEVEL_TYPES = { surface: 1, meanSea: 102, aboveSea: 103, aboveGround: 105 };
const EDITION_2_LEVEL_TYPES = { surface: 1, meanSea: 101, aboveSea: 102, aboveGround: 103 };

function classifyLevel(message: Message): Level | null {
  const { edition, level: heightM } = message;
  const types = edition === 2 ? EDITION_2_LEVEL_TYPES : EDITION_1_LEVEL_TYPES;
  const type = edition === 2 ? message.typeOfFirstFixedSurface : message.indicatorOfTypeOfLevel;
  if (type === types.surface) return 'surface';
  if (type === types.meanSea) return 'sea level';
  if (type !== types.aboveSea && type !== types.aboveGround) return null;
  if (heightM === 0) return type === types.aboveSea ? 'sea level' : 'surface';
  // The Met Office gives air temperature at 1.5 m.
  if (Math.round(heightM) === 2) return '2 m';
  return heightM === 10 ? '10 m' : null;
}

/** Edition 2 templates for probabilities, percentiles and errors. */
const STATISTICAL_TEMPLATES: unknown[] = [5, 6, 7, 9, 10];
/** Values of `derivedForecast` for a plain forecast and for ensemble means, but not for spreads. */
const FORECAST_DERIVATIONS: unknown[] = ['not_found', 0, 1];

/** Statistics of an ensemble have the same parameter code as the forecast itself. */
const isEnsembleStatistic = (message: Message): boolean =>
  STATISTICAL_TEMPLATES.includes(message.productDefinitionTemplateNumber) ||
  !FORECAST_DERIVATIONS.includes(message.derivedForecast);

/**
 * Identifies a field by its numbers, since short names vary by centre and ecCodes version. Null for
 * another parameter, another height, or a mean or extreme over time of anything but gusts.
 */
export function identifyParameter(
  message: Message,
): Pick<FieldLabel, 'quantity' | 'isFallback'> | null {
  const level = classifyLevel(message);
  if (!level || isEnsembleStatistic(message)) return null;
  const messageCodes = listCodes(message);
  const rule = RULES.find(
    ({ codes, levels }) =>
      levels.includes(level) && codes.some((code) => messageCodes.includes(code)),
  );
  if (!rule || (message.stepType !== 'instant' && !rule.quantity.startsWith('gust'))) return null;
  return { quantity: rule.quantity, isFallback: rule.isFallback ?? false };
}

const convertToKnots = (mps: number) => mps / MPS_PER_KN;

const SI_CONVERTERS: Record<FieldQuantity, (value: number) => number> = {
  eastwardKn: convertToKnots,
  northwardKn: convertToKnots,
  gustKn: convertToKnots,
  gustEastwardKn: convertToKnots,
  gustNorthwardKn: convertToKnots,
  waveM: (metres) => metres,
  tempC: (kelvin) => kelvin - 273.15,
  pressureHpa: (pascals) => pascals / 100,
};

/** What ecCodes prints where a field has no value. */
const MISSING_VALUE = 9999;

/** Converts a value that ecCodes printed to the unit of `quantity`. NaN is unknown. */
export const convertValue = (quantity: FieldQuantity, printed: number): number =>
  printed === MISSING_VALUE ? NaN : SI_CONVERTERS[quantity](printed);
