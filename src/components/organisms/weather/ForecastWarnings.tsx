import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { useOutdatedTimeZone } from '../../../hooks/useOutdatedTimeZone';
import { formatForecastAge } from '../../../presentation/weather';
import type { ForecastStatus } from '../../../store/weatherStore';
import { makeStyles, space } from '../../../theme';
import { AppIcon } from '../../atoms/AppIcon';
import { AppText } from '../../atoms/AppText';

function WarningLine({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <AppIcon name="alert-outline" size={16} color="warning" />
      <AppText kind="caption" color="warning" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Marks a forecast that has expired, is too coarse for the place, or has times in a former zone. */
export function ForecastWarnings({ forecast, expired, isCoarse }: ForecastStatus) {
  const { t } = useTranslation();
  const nowMs = useMinuteMs();
  const outdatedZone = useOutdatedTimeZone();
  if (!forecast) return null;
  const age = formatForecastAge(nowMs - forecast.fetchedMs);
  return (
    <>
      {expired && <WarningLine text={t('weather.expired', { age })} />}
      {isCoarse && <WarningLine text={t('weather.coarse')} />}
      {outdatedZone && <WarningLine text={t('weather.outdatedTimeZone', { zone: outdatedZone })} />}
    </>
  );
}

const useStyles = makeStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flex: 1 },
}));
