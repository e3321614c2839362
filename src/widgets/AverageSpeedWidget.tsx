import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { t } from '../i18n';
import { loggedAverageKn, logsLastTrack } from '../store/tracksStore';

export function AverageSpeedWidget() {
  const { digits, unit } = useUnits().speed(useAppStore('tracks', loggedAverageKn));
  const past = useAppStore('tracks', logsLastTrack);
  return (
    <InstrumentCard
      title={t('instruments.average.title')}
      icon="speedometer-medium"
      testID="tile-average"
    >
      <Reading
        label={t(past ? 'tracks.lastTrack' : 'instruments.average.label')}
        unit={unit}
        digits={digits}
        chars={5}
        testID="average"
      />
    </InstrumentCard>
  );
}
