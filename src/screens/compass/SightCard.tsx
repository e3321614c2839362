import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { InstrumentCard } from '../../components/molecules/InstrumentCard';
import { Reading } from '../../components/molecules/Reading';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { MAIN_READING_CHARS } from '../../widgets/instrumentProps';

const CUES = {
  steady: { bars: 3, color: 'good' },
  wavering: { bars: 2, color: 'warning' },
  swinging: { bars: 1, color: 'warning' },
  disturbed: { bars: 0, color: 'warning' },
  waiting: { bars: 0, color: 'secondary' },
} as const;

function Steadiness() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const steadiness = useAppStore('bearings', ({ sight }) => sight?.steadiness ?? 'waiting');
  const { bars, color } = CUES[steadiness];
  return (
    <View style={styles.cue}>
      {[1, 2, 3].map((bar) => (
        <View key={bar} style={[styles.bar, bar <= bars && { backgroundColor: colors[color] }]} />
      ))}
      <AppText
        kind="small"
        color={color}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
        testID="steadiness"
      >
        {t(`compass.sight.${steadiness}`)}
      </AppText>
    </View>
  );
}

function SightReading({ isDisturbed }: { isDisturbed: boolean }) {
  const { formatMagneticDirection } = useUnits();
  const digits = useAppStore(
    'bearings',
    ({ sight }) => formatMagneticDirection(sight?.magDeg).digits,
  );
  return (
    <Reading
      unit={formatMagneticDirection(null).unit}
      digits={digits}
      chars={MAIN_READING_CHARS}
      color={isDisturbed ? 'warning' : 'text'}
      testID="sight"
    />
  );
}

/** The bearing that a press would save, and how still the phone is being held. */
export function SightCard() {
  const { t } = useTranslation();
  const isDisturbed = useAppStore('bearings', ({ sight }) => sight?.steadiness === 'disturbed');
  return (
    <InstrumentCard
      title={t('compass.sight.title')}
      note={isDisturbed && t('instruments.heading.interference')}
      warn
      icon="crosshairs"
      lesser={<Steadiness />}
    >
      <SightReading isDisturbed={isDisturbed} />
    </InstrumentCard>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  cue: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
  bar: {
    width: '15%',
    height: 10 * scale,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  label: { flex: 1, textAlign: 'right' },
}));
