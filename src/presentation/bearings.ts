import type { Bearing } from '../domain/bearing';
import { t } from '../i18n';
import { formatPosition } from './position';
import { formatDirection } from './quantities';

export const formatBearingDirection = ({ bearingDeg, reference }: Bearing): string =>
  formatDirection(bearingDeg, reference).text;

export const formatBearingPosition = ({ lat, lon }: Bearing): string =>
  lat === null || lon === null ? t('compass.bearings.noPosition') : formatPosition({ lat, lon });
