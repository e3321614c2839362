import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Callout } from '../../../components/molecules/Callout';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { formatForecastAge } from '../../../presentation/weather';
import type { WeatherErrorCode } from '../../../store/weatherStore';

/** Says why there is no weather, and offers an expired forecast or another try where either helps. */
export function WeatherUnavailable({ cause }: { cause: WeatherErrorCode }) {
  const { t } = useTranslation();
  const { weather } = useApp().services;
  const nowMs = useMinuteMs();
  const expiredForecast = useAppStore('weather', ({ inView, acceptsExpired }) =>
    inView.expired && !acceptsExpired ? inView.forecast : null,
  );
  const offer = expiredForecast && {
    label: t('weather.offer', { age: formatForecastAge(nowMs - expiredForecast.fetchedMs) }),
    onPress: weather.acceptExpired,
  };
  const retry =
    cause === 'unreachable' || cause === 'faulty'
      ? { label: t('common.tryAgain'), onPress: weather.retryRequests }
      : undefined;
  return (
    <ScrollView tabIndex={0} style={styles.scroll}>
      <Callout
        icon="cloud-off-outline"
        title={t('weather.unavailable')}
        body={t(`weather.causes.${cause}`)}
        action={offer ?? retry}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flexGrow: 0 } });
