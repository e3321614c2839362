import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Fader } from '../../components/atoms/Fader';
import { RoundButton } from '../../components/atoms/RoundButton';
import { InstrumentCard } from '../../components/molecules/InstrumentCard';
import type { TrackProgress } from '../../domain/track/line';
import type { Track } from '../../domain/track/track';
import type { TrimRange } from '../../domain/track/trimPoints';
import { M_PER_NM } from '../../domain/units';
import { useApp } from '../../hooks/useApp';
import { formatDayTime } from '../../presentation/dates';
import { formatMiles } from '../../presentation/quantities';
import { makeStyles, space } from '../../theme';

const formatLength = (lengthM: number) => formatMiles(lengthM / M_PER_NM).text;

interface Props {
  track: Track;
  /** Where the track can be cut. */
  points: TrackProgress[];
  range: TrimRange;
  /** Null ends the trimming. */
  onChange: (range: TrimRange | null) => void;
}

function TrimSlider({ side, points, range, onChange }: Props & { side: keyof TrimRange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const findStep = (point: TrackProgress) => points.findIndex(({ index }) => index >= point.index);
  const { timeMs, distanceM } = range[side];
  const step = findStep(range[side]);
  const label = t(`tracks.map.${side}`);

  function selectStep(target: number): void {
    const minStep = side === 'end' ? findStep(range.start) + 1 : 0;
    const maxStep = side === 'start' ? findStep(range.end) - 1 : points.length - 1;
    const point = points[Math.max(minStep, Math.min(maxStep, Math.round(target)))];
    if (point) onChange({ ...range, [side]: point });
  }

  return (
    <View>
      <View style={styles.heading}>
        <AppText>{label}</AppText>
        <AppText kind="strong">
          {timeMs === null ? formatLength(distanceM) : formatDayTime(timeMs)}
        </AppText>
      </View>
      <View style={styles.controls}>
        <RoundButton
          repeatable
          icon="minus"
          label={t(`tracks.trim.earlier.${side}`)}
          onPress={() => selectStep(step - 1)}
        />
        <Fader
          label={label}
          minimumValue={0}
          maximumValue={points.length - 1}
          step={1}
          value={step}
          onValueChange={selectStep}
        />
        <RoundButton
          repeatable
          icon="plus"
          label={t(`tracks.trim.later.${side}`)}
          onPress={() => selectStep(step + 1)}
        />
      </View>
    </View>
  );
}

export function TrimPanel(props: Props) {
  const { t } = useTranslation();
  const kept = formatLength(props.range.end.distanceM - props.range.start.distanceM);
  const total = formatMiles(props.track.distanceNm).text;
  return (
    <InstrumentCard
      title={t('tracks.trim.action')}
      icon="content-cut"
      note={t('tracks.trim.kept', { kept, total })}
    >
      <TrimSlider side="start" {...props} />
      <TrimSlider side="end" {...props} />
    </InstrumentCard>
  );
}

export function TrimActions({ track, points, range, onChange }: Props) {
  const { t } = useTranslation();
  const { trimTrack } = useApp().services.tracks;

  function saveTrim(): void {
    const isEndMoved = range.end.index !== points.at(-1)?.index;
    const toIndex = isEndMoved ? range.end.index : (track.trim?.toIndex ?? null);
    void trimTrack(track.id, { fromIndex: range.start.index, toIndex });
    onChange(null);
  }

  return (
    <>
      <Button grow label={t('common.cancel')} onPress={() => onChange(null)} />
      <Button grow kind="primary" label={t('common.save')} onPress={saveTrim} />
    </>
  );
}

const useStyles = makeStyles(() => ({
  heading: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
