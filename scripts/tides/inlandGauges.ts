import type { Station } from '@neaps/tide-database';

/** TICON ids have the form `ticon/<site>-<code>-<country>-<agency>`. */
const TICON_ID = /^ticon\/([^-]+)-.*-([^-]+)$/;

/** Agencies that gauge rivers, canals and marshes. NOAA covers the coasts beside the American ones. */
const INLAND_AGENCIES = ['cdwr', 'cm', 'crms', 'hct', 'mi_r', 'ncdem', 'nwfwmd', 'sfwmd', 'usgs'];

/** Sites in canals, behind barrages or above the ship channel, for agencies that also gauge the sea. */
// prettier-ignore
const INLAND_SITE_PREFIXES: Record<string, string[]> = {
  da_sat: ['astoria_river'],
  rws: ['goidschalxoord', 'gouda', 'moerdijk', 'schoonhoven', 'spijkenisse', 'werkendam'],
  wsv: [
    'altengamme', 'anklam', 'borgfeld', 'breitenberg', 'bremervrde', 'buttelerhrne', 'buxtehude',
    'eidersperrwerkbp', 'elmshorn', 'esteinneres', 'fahrenholz', 'friedrichstadt', 'grnhude',
    'hechthausen', 'herbrum', 'hollersiel', 'horneburg', 'huntebrck', 'ilmenau', 'itzehoe',
    'ledasperrwerk', 'niederblockland', 'nokbrunsbttel', 'nokkielbinnen', 'nordfeld', 'oldenburg',
    'over', 'pinnausperrwerkbp', 'reithrne', 'ritterhude', 'uetersen', 'wasserhorst',
    'wehrgeesthacht', 'weserwehr', 'zollenspieker',
  ],
};

/** A larger seasonal amplitude that also exceeds the tide comes from a river, or a faulty record. */
const MAX_SEASONAL_AMPLITUDE_M = 0.3;

/** Canada's gauged lakes and rivers lie south of this, and its nearly tideless Arctic coast north. */
const CANADIAN_INLAND_MAX_LAT = 55;

const sumAmplitudesM = (station: Station, names: string[]) =>
  station.harmonic_constituents
    .filter(({ name }) => names.includes(name))
    .reduce((sumM, { amplitude }) => sumM + amplitude, 0);

/** Whether a TICON station is on a lake, river or canal. The database has no field for it. */
export function isInlandGauge(station: Station): boolean {
  const [, site, agency] = TICON_ID.exec(station.id) ?? [];
  if (!site || !agency) return false;
  if (INLAND_AGENCIES.includes(agency)) return true;
  if (INLAND_SITE_PREFIXES[agency]?.some((prefix) => site.startsWith(prefix))) return true;

  const seasonalM = sumAmplitudesM(station, ['SA', 'SSA']);
  if (seasonalM <= sumAmplitudesM(station, ['M2', 'S2', 'K1', 'O1'])) return false;
  const isSouthernCanada = agency === 'meds' && station.latitude < CANADIAN_INLAND_MAX_LAT;
  return isSouthernCanada || seasonalM > MAX_SEASONAL_AMPLITUDE_M;
}
