import { t } from '../i18n';

const STRAIGHT_AHEAD_DEG = 5;

/** `Turn 110° to starboard` for a positive `turnDeg`. */
export function formatTurn(turnDeg: number): string {
  const degrees = Math.round(Math.abs(turnDeg));
  if (degrees <= STRAIGHT_AHEAD_DEG) return t('compass.turn.ahead');
  return t(turnDeg > 0 ? 'compass.turn.starboard' : 'compass.turn.port', { degrees });
}
