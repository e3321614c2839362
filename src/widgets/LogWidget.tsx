import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { t } from '../i18n';
import { formatMiles } from '../presentation/quantities';
import { loggedNm, logsLastTrack } from '../store/tracksStore';

export function LogWidget() {
  const { digits, unit } = formatMiles(useAppStore('tracks', loggedNm));
  const past = useAppStore('tracks', logsLastTrack);
  return (
    <InstrumentCard title={t('instruments.log.title')} icon="counter" testID="tile-log">
      <Reading
        label={t(past ? 'tracks.lastTrack' : 'instruments.log.label')}
        unit={unit}
        digits={digits}
        chars={5}
        testID="log"
      />
    </InstrumentCard>
  );
}
