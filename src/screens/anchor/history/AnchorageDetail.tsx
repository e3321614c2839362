import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstrumentCard } from '../../../components/molecules/InstrumentCard';
import { LesserReading } from '../../../components/molecules/Reading';
import {
  findFarthestSample,
  getOverviewTrail,
  summarizeAnchorage,
  type Anchorage,
} from '../../../domain/anchor/anchorage';
import { useUnits } from '../../../hooks/useUnits';
import { formatDate } from '../../../presentation/dates';
import { formatPosition } from '../../../presentation/position';
import { formatDuration } from '../../../presentation/time';
import { makeStyles } from '../../../theme';
import { SaveWaypointButton } from '../../waypoints/SaveWaypointButton';
import { SwingChart } from '../SwingChart';
import { DistancePlot } from './DistancePlot';
import { EventList } from './EventList';

/** The figures, distance plot, chart and events of one anchorage, as the body of a sheet. */
export const AnchorageDetail = memo(function AnchorageDetail({
  anchorage,
}: {
  anchorage: Anchorage;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useUnits();
  const { area, startedAtMs, endedAtMs, maxDistM, alarmCount } = summarizeAnchorage(anchorage);

  return (
    <>
      <InstrumentCard testID="anchorage-figures" title={formatPosition(area)} icon="anchor">
        <LesserReading
          color="text"
          label={t('anchorHistory.figures.duration')}
          digits={formatDuration((endedAtMs - startedAtMs) / 1000)}
        />
        <LesserReading
          color="text"
          testID="anchorage-max"
          label={t('anchor.figures.max')}
          digits={formatDistance(maxDistM).text}
        />
        <LesserReading
          color="text"
          testID="anchorage-alarms"
          label={t('anchorHistory.figures.alarms')}
          digits={String(alarmCount)}
        />
      </InstrumentCard>
      <SaveWaypointButton
        position={area}
        name={t('waypoints.anchorageName', { date: formatDate(startedAtMs) })}
      />
      <DistancePlot anchorage={anchorage} />
      <View style={styles.chart}>
        <SwingChart
          area={area}
          state="idle"
          trail={getOverviewTrail(anchorage)}
          boat={findFarthestSample(anchorage.samples)}
          endedAtMs={endedAtMs}
        />
      </View>
      <EventList anchorage={anchorage} />
    </>
  );
});

const useStyles = makeStyles(({ sideways, tablet }) => ({
  // In landscape it is lower than the sheet, which leaves room to scroll past it.
  chart: { height: tablet ? 300 : sideways ? 130 : 180 },
}));
