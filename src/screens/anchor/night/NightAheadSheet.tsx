import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Callout } from '../../../components/molecules/Callout';
import { StationTides } from '../../../components/organisms/tides/StationTides';
import { ForecastAge } from '../../../components/organisms/weather/ForecastAge';
import { ForecastTable } from '../../../components/organisms/weather/ForecastTable';
import { ForecastWarnings } from '../../../components/organisms/weather/ForecastWarnings';
import type { LatLon } from '../../../domain/geodesy';
import type { PointForecast } from '../../../domain/weather/pointForecast';
import { useApp } from '../../../hooks/useApp';
import { formatMaxStationDistance } from '../../../presentation/tides';
import type { ForecastStatus } from '../../../store/weatherStore';

interface WeatherProps {
  status: ForecastStatus;
  pointForecast: PointForecast | null;
}

interface Props extends WeatherProps {
  position: LatLon;
  onClose: () => void;
}

function WeatherSection({ status, pointForecast }: WeatherProps) {
  const { t } = useTranslation();
  if (status.forecast && pointForecast) {
    return (
      <View>
        <AppText kind="strong">{t('weather.night.forecast')}</AppText>
        <ForecastAge forecast={status.forecast} />
        <ForecastWarnings {...status} />
        <ForecastTable forecast={pointForecast} />
      </View>
    );
  }
  if (!status.errorCode) return <AppText color="secondary">{t('weather.loading')}</AppText>;
  return (
    <Callout
      icon="cloud-off-outline"
      title={t('weather.unavailable')}
      body={t(`weather.causes.${status.errorCode}`)}
    />
  );
}

/** The forecast table for the boat, and the tides of the nearest station. */
export function NightAheadSheet({ position, onClose, ...weather }: Props) {
  const { t } = useTranslation();
  const { tides } = useApp().services;
  const station = useMemo(() => tides.findNearestStation(position), [tides, position]);
  return (
    <Sheet title={t('weather.night.title')} onClose={onClose}>
      <WeatherSection {...weather} />
      <AppText kind="strong">
        {station
          ? t('weather.night.tide', { station: station.name })
          : t('tides.noStation.title', { distance: formatMaxStationDistance() })}
      </AppText>
      {station && <StationTides key={station.id} station={station} />}
    </Sheet>
  );
}
