import type { Bearing } from '../../domain/bearing';
import { t } from '../../i18n';
import { formatPosition } from '../../presentation/position';
import { formatDirection } from '../../presentation/quantities';

export const degreesText = ({ bearingDeg, reference }: Bearing): string =>
  formatDirection(bearingDeg, reference).text;

export const placeText = ({ lat, lon }: Bearing): string =>
  lat === null || lon === null ? t('compass.bearings.noPosition') : formatPosition({ lat, lon });
