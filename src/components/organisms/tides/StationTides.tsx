import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { distanceM, type LatLon } from '../../../domain/geodesy';
import type { StationPredictor } from '../../../domain/tides/predictor';
import {
  hasNegligibleTide,
  NEGLIGIBLE_RANGE_M,
  type TideStation,
} from '../../../domain/tides/station';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { useUtcOffsetMin } from '../../../hooks/useUtcOffsetMin';
import { makeStyles, space } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { Callout } from '../../molecules/Callout';
import { TideTable } from './TideTable';

/** Derived datums are reported to be up to 0.4 m from the official ones. */
const DERIVED_DATUM_ERROR_M = 0.4;

interface Props {
  station: TideStation;
  chartCenter?: LatLon | null;
}

function StationDistance({ station, chartCenter }: Props) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const boat = useAppStore('position', ({ fix, lastKnown }) => fix ?? lastKnown);
  const isLive = useAppStore('position', ({ live }) => live);
  const formatRange = (from: LatLon) => formatDistance(distanceM(from, station)).text;
  const lines: string[] = [];
  if (chartCenter) {
    lines.push(t('tides.distance.chartCenter', { distance: formatRange(chartCenter) }));
  }
  if (boat) {
    const origin = isLive ? 'boat' : 'lastPosition';
    lines.push(t(`tides.distance.${origin}`, { distance: formatRange(boat) }));
  }
  return lines.length > 0 && <AppText kind="small">{lines.join('\n')}</AppText>;
}

function StationCaution({ station }: Props) {
  const { t } = useTranslation();
  const { formatLength } = useUnits();
  if (hasNegligibleTide(station)) {
    return (
      <Callout
        tone="primary"
        icon="information-outline"
        title={t('tides.negligible.title')}
        body={t('tides.negligible.body', { range: formatLength(NEGLIGIBLE_RANGE_M, 1).text })}
      />
    );
  }
  if (!station.isEstimate) return null;
  return (
    <Callout
      title={t('tides.estimate.title')}
      body={t('tides.estimate.body', { error: formatLength(DERIVED_DATUM_ERROR_M, 1).text })}
    />
  );
}

/** The body of a station's sheet. Give it the station's id as its `key`. */
export function StationTides({ station, chartCenter }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { adapters, services } = useApp();
  const [predictor, setPredictor] = useState<StationPredictor | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  // As the table's key, it rebuilds the days when the time zone changes.
  const utcOffsetMin = useUtcOffsetMin();

  useEffect(() => {
    services.tides.loadPredictor(station).then(setPredictor, (error: unknown) => {
      adapters.logger.logError('tides', 'load predictor', error);
      setHasFailed(true);
    });
  }, [adapters, services, station]);

  const datum = t(`tides.datums.${station.harmonics.datum}`);
  return (
    <View style={styles.body}>
      <StationDistance station={station} chartCenter={chartCenter} />
      <StationCaution station={station} />
      {predictor && <TideTable key={utcOffsetMin} predictor={predictor} />}
      {hasFailed && (
        <Callout title={t('tides.loadFailed.title')} body={t('tides.loadFailed.body')} />
      )}
      {!predictor && !hasFailed && <AppText color="secondary">{t('tides.loading')}</AppText>}
      <AppText kind="caption" color="text">
        {t(station.isEstimate ? 'tides.estimatedDatum' : 'tides.datum', { datum })}
      </AppText>
      <AppText kind="caption">{t('tides.caution')}</AppText>
      <AppText kind="caption">{t('tides.credit', { credit: station.credit })}</AppText>
    </View>
  );
}

const useStyles = makeStyles(() => ({ body: { gap: space.sm } }));
