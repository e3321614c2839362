import { useTranslation } from 'react-i18next';

import { isRunOutdated, issuedMs, type AreaForecast } from '../../../domain/weather/forecast';
import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { formatForecastAge } from '../../../presentation/weather';
import { AppText } from '../../atoms/AppText';

/** The age of the model run that covers `timeMs`, which defaults to now. */
export function ForecastAge({ forecast, timeMs }: { forecast: AreaForecast; timeMs?: number }) {
  const { t } = useTranslation();
  const nowMs = useMinuteMs();
  const age = formatForecastAge(nowMs - issuedMs(forecast, timeMs ?? nowMs));
  const isOutdated = isRunOutdated(forecast, timeMs ?? nowMs, nowMs);
  return (
    <AppText kind="caption" color={isOutdated ? 'warning' : undefined} maxFontSizeMultiplier={1.3}>
      {t('weather.issued', { age })}
    </AppText>
  );
}
