import type { Bearing } from '../../domain/bearing';
import { t } from '../../i18n';
import { positionText } from '../../presentation/position';
import { showDirection } from '../../presentation/quantities';

export const degreesText = ({ bearingDeg, reference }: Bearing): string =>
  showDirection(bearingDeg, reference).text;

export const placeText = ({ lat, lon }: Bearing): string =>
  lat === null || lon === null ? t('compass.bearings.noPosition') : positionText({ lat, lon });
