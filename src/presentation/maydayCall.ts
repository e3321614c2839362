import type { BoatDetails } from '../domain/boatDetails';
import type { LatLon } from '../domain/geodesy';
import { mobPosition, type MobEvent } from '../domain/mob';
import { t } from '../i18n';
import {
  HEMISPHERE_NAMES,
  RADIO_LANGUAGE,
  RADIO_PHRASES,
  SPELLING_WORDS,
} from '../i18n/radioPhrases';
import type { PositionState } from '../store/positionStore';
import { formatLatitude, formatLongitude, formatPosition } from './position';
import { formatDistance } from './quantities';
import { formatDuration, formatUtcClock } from './time';

export interface MaydaySituation {
  position: PositionState;
  /** The active MOB points, oldest first. */
  casualties: MobEvent[];
  nowMs: number;
}

export interface CallLine {
  kind: 'speech' | 'coordinate' | 'warning' | 'spelling';
  text: string;
}

/** A position, with the phrases that introduce it and those that say why it may be wrong. */
interface PositionReport {
  introduction: string[];
  point: LatLon | null;
  warnings: string[];
}

const formatUtcMinutes = (timeMs: number) => formatUtcClock(timeMs).slice(0, 5);

const formatApproximate = (errorM: number | null) =>
  errorM === null
    ? RADIO_PHRASES.approximate
    : RADIO_PHRASES.approximateWithin(formatDistance(errorM, 'm', RADIO_LANGUAGE).text);

function createBoatReport({ position, nowMs }: MaydaySituation): PositionReport {
  const { fix, fixWallMs, live, lastKnown } = position;
  const measuredMs = fixWallMs ?? lastKnown?.wallMs;
  if (measuredMs === undefined) {
    return {
      introduction: [RADIO_PHRASES.position],
      point: null,
      warnings: [t('mayday.blank.position')],
    };
  }
  const warnings: string[] = [];
  if (!live) {
    const age = formatDuration((nowMs - measuredMs) / 1000, RADIO_LANGUAGE);
    warnings.push(RADIO_PHRASES.positionAge(formatUtcMinutes(measuredMs), age));
  }
  if (fix && fix.quality !== 'good') {
    warnings.push(formatApproximate(fix.quality === 'coarse' ? fix.accM : null));
  }
  const introduction = [live ? RADIO_PHRASES.position : RADIO_PHRASES.lastPosition];
  return { introduction, point: fix ?? lastKnown, warnings };
}

function createCasualtyReport(event: MobEvent): PositionReport {
  const point = mobPosition(event);
  const manOverboard = RADIO_PHRASES.manOverboard(formatUtcMinutes(Date.parse(event.at)));
  if (!point) return { introduction: [manOverboard], point, warnings: [] };
  return {
    introduction: [manOverboard, RADIO_PHRASES.casualtyPosition],
    point,
    warnings: event.approximate ? [formatApproximate(event.errorM)] : [],
  };
}

/** Each casualty's report, and the boat's unless every casualty has a position. */
function createPositionReports(situation: MaydaySituation): PositionReport[] {
  const reports = situation.casualties.map(createCasualtyReport);
  const isLocated = reports.length > 0 && reports.every(({ point }) => point !== null);
  return isLocated ? reports : [...reports, createBoatReport(situation)];
}

const createLines = (kind: CallLine['kind'], ...texts: (string | null)[]): CallLine[] =>
  texts.filter((text) => text !== null).map((text) => ({ kind, text }));

const spellHemisphere = (coordinate: string) =>
  coordinate.replace(/[NSEW]$/, (letter) => HEMISPHERE_NAMES[letter] ?? letter);

const spellCallSign = (callSign: string) =>
  [...callSign]
    .map((character) => SPELLING_WORDS.find((word) => word.startsWith(character)) ?? character)
    .join(' ');

const groupMmsiDigits = (mmsi: string) => mmsi.replace(/\d{3}(?=\d)/g, '$& ');

const createReportLines = ({ introduction, point, warnings }: PositionReport) => [
  ...createLines('speech', ...introduction),
  // Above the coordinates, so that those are never in view without their warning.
  ...createLines('warning', ...warnings),
  ...createLines(
    'coordinate',
    point && spellHemisphere(formatLatitude(point.lat, RADIO_LANGUAGE)),
    point && spellHemisphere(formatLongitude(point.lon, RADIO_LANGUAGE)),
  ),
];

/** The voice call as paragraphs of lines. What the app does not know is a prompt in brackets. */
export function createMaydayCall(boat: BoatDetails, situation: MaydaySituation): CallLine[][] {
  const name = boat.name ?? t('mayday.blank.name');
  const callSign = boat.callSign && RADIO_PHRASES.callSign(boat.callSign);
  const mmsi = boat.mmsi && RADIO_PHRASES.mmsi(groupMmsiDigits(boat.mmsi));
  const peopleCount = String(boat.peopleAboard ?? t('mayday.blank.people'));
  const isMob = situation.casualties.length > 0;
  return [
    [
      ...createLines('speech', RADIO_PHRASES.distressSignal, RADIO_PHRASES.thisIs(name), callSign),
      ...createLines('spelling', boat.callSign && spellCallSign(boat.callSign)),
      ...createLines('speech', mmsi),
    ],
    createLines(
      'speech',
      [RADIO_PHRASES.mayday(name), boat.callSign, mmsi].filter(Boolean).join(', '),
    ),
    ...createPositionReports(situation).map(createReportLines),
    createLines(
      'speech',
      isMob ? null : t('mayday.blank.distress'),
      RADIO_PHRASES.assistance,
      isMob
        ? RADIO_PHRASES.peopleWithCasualty(peopleCount)
        : RADIO_PHRASES.peopleAboard(peopleCount),
      RADIO_PHRASES.over,
    ),
  ];
}

/** The call's positions as a message, without the boat's details. Null if none is known. */
export function formatSharedPosition(situation: MaydaySituation): string | null {
  const reports = createPositionReports(situation);
  if (reports.every(({ point }) => point === null)) return null;
  const lines = reports.flatMap(({ introduction, point, warnings }) => [
    ...introduction,
    ...(point
      ? [
          formatPosition(point, RADIO_LANGUAGE),
          `(${point.lat.toFixed(5)}, ${point.lon.toFixed(5)})`,
        ]
      : []),
    ...warnings,
  ]);
  // A message is read later, so a live position needs its time too.
  if (situation.casualties.length === 0 && situation.position.live) {
    lines.push(RADIO_PHRASES.positionTime(formatUtcMinutes(situation.nowMs)));
  }
  return lines.join('\n');
}
