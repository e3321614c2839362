import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../../components/atoms/AppIcon';
import { AppPressable } from '../../../components/atoms/AppPressable';
import { AppText } from '../../../components/atoms/AppText';
import type { BearingPlot } from '../../../domain/bearingPlot';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { formatPlotWarning } from '../../../presentation/bearingPlot';
import { shortenName } from '../../../presentation/navigation';
import { formatPosition } from '../../../presentation/position';
import { formatClockMinutes } from '../../../presentation/time';
import { makeStyles, radius, space } from '../../../theme';
import { BearingFixSheet } from './BearingFixSheet';
import type { PlotBarLayout } from './usePlotBarLayout';

const MAX_FONT_SCALE = 1.2;

function BearingFixChip({ plot }: { plot: BearingPlot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useUnits();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { bearings, fix, gpsDistanceM } = plot;
  const [warning] = plot.warnings;

  function formatTitle(): string {
    const time = formatClockMinutes(plot.timeMs);
    if (bearings.length === 1) return t('plots.fix.oneLine', { time });
    if (!fix) return t('plots.fix.none');
    if (gpsDistanceM === null) return t('plots.fix.timed', { time });
    return t('plots.fix.timedWithGps', { time, distance: formatDistance(gpsDistanceM).text });
  }

  function formatDetail(): string {
    if (warning) return formatPlotWarning(warning, plot).title;
    return fix ? formatPosition(fix.position) : t('plots.fix.needsSecondLine');
  }

  return (
    <>
      <AppPressable
        testID="bearing-fix"
        accessibilityHint={t('plots.fix.openHint')}
        onPress={() => setSheetOpen(true)}
        style={[styles.chip, styles.shrink, warning && styles.warning]}
      >
        {warning && <AppIcon name="alert-outline" size={20} color="warning" />}
        <View style={styles.shrink}>
          <AppText kind="small" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatTitle()}
          </AppText>
          <AppText
            kind="caption"
            color={warning ? 'warning' : 'secondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatDetail()}
          </AppText>
        </View>
        {!warning && <AppIcon name="chevron-right" size={20} color="secondary" />}
      </AppPressable>
      {isSheetOpen && <BearingFixSheet plot={plot} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

function ShownTrackChip({ name, isCompact }: { name: string; isCompact: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hideFromChart } = useApp().services.tracks;
  const isLoading = useAppStore('shownTrack', ({ line }) => line === null);
  return (
    <AppPressable
      aria-label={t('plots.track.hideNamed', { name })}
      onPress={hideFromChart}
      style={[styles.chip, !isCompact && styles.shrink]}
    >
      <AppIcon name="map-marker-path" size={20} color="secondary" />
      {!isCompact && (
        <AppText kind="small" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.shrink}>
          {isLoading ? t('plots.track.loading') : name}
        </AppText>
      )}
      <AppIcon name="close" size={20} />
    </AppPressable>
  );
}

/** A chip for each thing that the user has put on the chart: position lines, and an old track. */
export const PlotBar = memo(function PlotBar({ layout }: { layout: PlotBarLayout }) {
  const styles = useStyles();
  const plot = useAppStore('bearings', (state) => state.plot);
  const track = useAppStore('shownTrack', (state) => state.track);
  if (layout === 'hidden') return null;
  const isCompact = layout === 'button' || plot !== null;
  return (
    <View style={styles.bar}>
      {plot && <BearingFixChip plot={plot} />}
      {track && <ShownTrackChip name={shortenName(track.name)} isCompact={isCompact} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: space.sm, pointerEvents: 'box-none' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  warning: { borderColor: colors.warning },
  shrink: { flexShrink: 1 },
}));
