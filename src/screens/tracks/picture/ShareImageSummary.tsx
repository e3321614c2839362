import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BrandMark } from '../../../components/atoms/BrandMark';
import type { SpeedSample } from '../../../domain/track/speeds';
import { getAverageKn } from '../../../domain/track/totals';
import { hasTimes, type Track } from '../../../domain/track/track';
import { useUnits } from '../../../hooks/useUnits';
import { formatDate } from '../../../presentation/dates';
import { formatMiles } from '../../../presentation/quantities';
import { formatDuration } from '../../../presentation/time';
import { DIGIT_FONT } from '../../../theme';
import { PICTURE_COLORS, SPEED_COLORS } from '../../../theme/pictureColors';
import { plotSpeeds } from '../speedPlot';
import { CARD, UNIT } from './measures';

const MARGIN = 18 * UNIT;
const TRACE = { width: CARD.width - 2 * MARGIN, height: 28 * UNIT };
const { text, secondary, accent, rule, panel } = PICTURE_COLORS;

/** The picture is the same whatever text size the phone is set to. */
const FixedSizeText = (props: TextProps) => <Text allowFontScaling={false} {...props} />;

const getFontStyle = (size: number) => ({ fontSize: size * UNIT, lineHeight: size * 1.3 * UNIT });

const getNameFontSize = ({ length }: string) => (length <= 18 ? 22 : length <= 48 ? 17 : 12);

/** Sets the numbers of a text such as "3 h 05 min" large, and its units small. */
function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <FixedSizeText style={styles.label}>{label}</FixedSizeText>
      <View style={styles.value}>
        {value.split(' ').map((word, index) => (
          <FixedSizeText key={index} style={/\d/.test(word) ? styles.digits : styles.unit}>
            {word}
          </FixedSizeText>
        ))}
      </View>
    </View>
  );
}

/** The key to the line's colours. */
export function SpeedLegend({ maxKn }: { maxKn: number }) {
  const { formatSpeed } = useUnits();
  return (
    <View style={styles.legend}>
      <FixedSizeText style={styles.legendText}>0</FixedSizeText>
      {SPEED_COLORS.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
      ))}
      <FixedSizeText style={styles.legendText}>{formatSpeed(maxKn).text}</FixedSizeText>
    </View>
  );
}

/** The picture's title block: name, date, mark, speed trace and statistics. */
export function ShareImageSummary({ track, speeds }: { track: Track; speeds: SpeedSample[] }) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnit } = useUnits();
  const trace = plotSpeeds(speeds, speedUnit, TRACE, UNIT, 'movingMs');
  const isTimed = hasTimes(track);
  const endTime = track.endedAt ?? speeds.at(-1)?.timeMs ?? track.startedAt;
  const days = new Set([track.startedAt, endTime].map(formatDate));
  return (
    <View style={styles.summary}>
      <View style={styles.head}>
        <View style={styles.title}>
          <FixedSizeText style={[styles.name, getFontStyle(getNameFontSize(track.name))]}>
            {track.name}
          </FixedSizeText>
          {isTimed && <FixedSizeText style={styles.date}>{[...days].join(' – ')}</FixedSizeText>}
        </View>
        <View style={styles.brand}>
          <BrandMark size={28 * UNIT} color={text} />
          <FixedSizeText style={styles.brandName}>{t('common.appName')}</FixedSizeText>
        </View>
      </View>
      {isTimed && (
        <Svg {...TRACE}>
          <Path d={`M0 ${TRACE.height - UNIT}H${TRACE.width}`} stroke={rule} strokeWidth={UNIT} />
          <Path d={trace.area} fill={rule} fillOpacity={0.5} />
          <Path
            d={trace.line}
            fill="none"
            stroke={accent}
            strokeWidth={UNIT}
            strokeLinejoin="round"
          />
        </Svg>
      )}
      <View style={styles.statistics}>
        <Statistic
          label={t('tracks.figures.distance')}
          value={formatMiles(track.distanceNm).text}
        />
        {isTimed && (
          <>
            <Statistic label={t('tracks.picture.underWay')} value={formatDuration(track.movingS)} />
            <Statistic
              label={t('tracks.figures.average')}
              value={formatSpeed(getAverageKn(track)).text}
            />
            <Statistic
              label={t('tracks.figures.maximum')}
              value={formatSpeed(track.maxSogKn).text}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 * UNIT, paddingHorizontal: MARGIN, paddingVertical: 13 * UNIT },
  legend: {
    position: 'absolute',
    top: 8 * UNIT,
    right: 8 * UNIT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2 * UNIT,
    borderRadius: 4 * UNIT,
    backgroundColor: text,
  },
  legendText: { ...getFontStyle(8), paddingHorizontal: 4 * UNIT, color: panel, fontWeight: '700' },
  swatch: { width: 9 * UNIT, height: 4 * UNIT },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 * UNIT },
  title: { flex: 1 },
  name: { color: text, fontWeight: '800' },
  date: { ...getFontStyle(11), color: secondary },
  brand: { alignItems: 'center', gap: UNIT },
  brandName: { ...getFontStyle(10), color: text, fontWeight: '700' },
  statistics: { flexDirection: 'row', justifyContent: 'space-between' },
  label: {
    ...getFontStyle(8),
    color: secondary,
    fontWeight: '600',
    letterSpacing: 0.8 * UNIT,
    textTransform: 'uppercase',
  },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 2 * UNIT },
  digits: { ...getFontStyle(18), color: text, fontFamily: DIGIT_FONT },
  unit: { ...getFontStyle(9), color: secondary, fontWeight: '600' },
});
