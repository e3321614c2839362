import { useTranslation } from 'react-i18next';

import type { IconName } from '../components/atoms/AppIcon';
import { AppText } from '../components/atoms/AppText';
import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { useAppStore } from '../hooks/useAppStore';
import type { FormattedValue } from '../presentation/quantities';
import { isShowingLastTrack, type TracksState } from '../store/tracksStore';
import { useTheme } from '../theme';
import { LiveReading } from './LiveReading';

interface Props {
  title: string;
  icon: IconName;
  selectFigure(tracks: TracksState): number | null;
  /** Its unit must not depend on `figure`. */
  format(figure: number | null): FormattedValue;
  testID: string;
}

/** A figure of the current track. It is dimmed and marked "Not recording" unless one runs. */
export function TrackTotalCard({ title, icon, selectFigure, format, testID }: Props) {
  const { t } = useTranslation();
  const { sideways } = useTheme();
  const isRecording = useAppStore('tracks', ({ recording }) => recording !== null);
  const isLastTrack = useAppStore('tracks', isShowingLastTrack);
  const note = !isRecording && (
    <AppText kind="caption" center maxFontSizeMultiplier={1.2}>
      {t('tracks.notRecording.note')}
    </AppText>
  );
  return (
    <InstrumentCard
      title={title}
      unit={format(null).unit}
      icon={icon}
      lesser={note}
      testID={`tile-${testID}`}
    >
      <LiveReading
        store="tracks"
        inline={sideways}
        label={isLastTrack ? t('tracks.lastTrack') : undefined}
        color={isRecording ? 'text' : 'stale'}
        selectDigits={(tracks) => format(selectFigure(tracks)).digits}
        chars={5}
        testID={testID}
      />
    </InstrumentCard>
  );
}
