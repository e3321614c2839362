import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstrumentCard } from '../../../components/molecules/InstrumentCard';
import { Reading } from '../../../components/molecules/Reading';
import type { AnchorWatch } from '../../../domain/anchor/watch';
import { GOOD_ACCURACY_M } from '../../../domain/fix/fix';
import { bearingDeg, distanceM } from '../../../domain/geodesy';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { formatDuration, formatElapsed } from '../../../presentation/time';
import { makeStyles, space, useFrame, useTheme } from '../../../theme';

const ICONS = {
  idle: 'shield-off-outline',
  armed: 'shield-check-outline',
  alarm: 'alarm-light-outline',
  acknowledged: 'bell-sleep-outline',
} as const;

export function WatchFigures({ watch }: { watch: AnchorWatch }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useFrame();
  const stacked = useTheme().tablet && width > height;
  const { formatDistance, formatTrueDirection } = useUnits();
  const { state, armedAt, maxDistM } = watch;
  const fix = useAppStore('position', (position) => position.fix);
  const live = useAppStore('position', (position) => position.live);
  const quietUntilMs = useAppStore('anchor', ({ checkpoint }) => checkpoint?.quietUntilMs ?? 0);
  const duration = useAppStore('time', ({ nowMs }) =>
    state === 'acknowledged'
      ? formatElapsed((quietUntilMs - nowMs) / 1000)
      : formatDuration(armedAt ? (nowMs - Date.parse(armedAt)) / 1000 : 0),
  );
  const distM = fix && distanceM(fix, watch);
  const accM = Math.ceil(fix?.accM ?? 0);
  const figures = [
    ['distance', formatDistance(distM)],
    ['max', formatDistance(armedAt || maxDistM > 0 ? maxDistM : null)],
    // Within the fix's own error, the anchor could lie in any direction.
    ['bearing', formatTrueDirection(fix && (distM ?? 0) > accM ? bearingDeg(fix, watch) : null)],
  ] as const;
  const accuracy = accM > 0 && t('anchor.status.accuracy', { accuracy: formatDistance(accM).text });

  return (
    <InstrumentCard
      testID="anchor-figures"
      title={t(`anchor.status.${state}`, { duration })}
      icon={ICONS[state]}
      note={live ? accuracy : t('common.noFix')}
      warn={!live || accM > GOOD_ACCURACY_M}
    >
      <View style={[styles.figures, !stacked && styles.abreast]}>
        {figures.map(([name, { digits, unit }], i) => (
          <View
            key={name}
            style={
              stacked
                ? [styles.tier, i > 0 && styles.ruledAbove]
                : [styles.figure, i > 0 && styles.ruled]
            }
          >
            <Reading
              testID={`anchor-${name}`}
              label={t(`anchor.figures.${name}`)}
              unit={unit}
              inline={stacked}
              digits={digits}
              chars={4}
              minHeight={36}
              color={live ? 'text' : 'stale'}
            />
          </View>
        ))}
      </View>
    </InstrumentCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  figures: { flexGrow: 1, gap: space.sm, paddingVertical: 2 },
  abreast: { flexDirection: 'row' },
  tier: { flexGrow: 1 },
  ruledAbove: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
  figure: { flex: 1 },
  ruled: { paddingLeft: space.sm, borderLeftWidth: 1, borderColor: colors.border },
}));
