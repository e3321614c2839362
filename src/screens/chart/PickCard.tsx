import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppIcon } from '../../components/atoms/AppIcon';
import { RoundButton } from '../../components/atoms/RoundButton';
import { AppText } from '../../components/atoms/AppText';
import { SeamarkPicture } from '../../components/organisms/chart/symbols/SeamarkPicture';
import { ZonePicture } from '../../components/organisms/chart/symbols/ZonePicture';
import { useChartPalette } from '../../components/organisms/chart/useChartPalette';
import { bearingDeg, distanceM } from '../../domain/geodesy';
import type { ChartPick } from '../../domain/seamarks/pick';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { shortenName } from '../../presentation/navigation';
import { formatLatitude, formatLongitude } from '../../presentation/position';
import { formatPick } from '../../presentation/seamarks';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { ChartFigure } from './ChartFigure';
import { PickActions } from './PickActions';

const PICTURE_PX = 44;

/** A tapped mark, zone or waypoint, or a held place, with its live range and bearing. */
export const PickCard = memo(function PickCard(pick: ChartPick) {
  const { position, mark, waypoint, zones } = pick;
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale } = useTheme();
  const palette = useChartPalette();
  const { chart } = useApp().services;
  const { formatDistance, formatTrueDirection, lengthUnit } = useUnits();
  const { fix, live } = useAppStore('position', (state) => state);
  const { warnings, ...texts } = formatPick(pick, lengthUnit);
  const kind = waypoint && !mark ? t('waypoints.waypoint') : texts.kind;
  const name = waypoint ? shortenName(waypoint.name) : texts.name;
  const details = [
    ...(waypoint && waypoint.name !== name ? [waypoint.name] : []),
    ...(waypoint?.note ? [waypoint.note] : []),
    ...texts.details,
  ];

  return (
    <View role="region" aria-label={kind} testID="chart-card" style={styles.card}>
      <View style={styles.head}>
        <View aria-hidden style={[styles.picture, { backgroundColor: palette.water }]}>
          {mark ? (
            <SeamarkPicture mark={mark} palette={palette} size={PICTURE_PX * scale} />
          ) : zones?.[0] ? (
            <ZonePicture zone={zones[0]} palette={palette} size={PICTURE_PX * scale} />
          ) : (
            <AppIcon name={waypoint ? 'map-marker-outline' : 'crosshairs'} />
          )}
        </View>
        <View style={styles.grow}>
          <AppText kind="strong" role="heading" maxFontSizeMultiplier={1.3}>
            {name ?? kind}
          </AppText>
          {name ? (
            <AppText kind="caption" maxFontSizeMultiplier={1.3}>
              {kind}
            </AppText>
          ) : null}
        </View>
        <RoundButton icon="close" label={t('common.close')} onPress={() => chart.pick(null)} />
      </View>
      <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.body}>
        {warnings.length > 0 && (
          <AppText kind="caption" color="warning">
            {warnings.join(' ')}
          </AppText>
        )}
        <View style={styles.figures}>
          <View style={styles.grow}>
            <AppText kind="label" maxFontSizeMultiplier={1.2}>
              {t(mark?.light ? 'chart.card.light' : 'chart.card.position')}
            </AppText>
            <AppText
              kind="digits"
              maxFontSizeMultiplier={1.2}
              style={mark?.light ? styles.light : styles.place}
            >
              {mark?.light ?? `${formatLatitude(position.lat)}\n${formatLongitude(position.lon)}`}
            </AppText>
          </View>
          <ChartFigure
            label={t('chart.card.range')}
            value={formatDistance(fix && distanceM(fix, position))}
            live={live}
            testID="chart-range"
          />
          <View style={styles.divider} />
          <ChartFigure
            label={t('chart.card.bearing')}
            value={formatTrueDirection(fix && bearingDeg(fix, position))}
            live={live}
            testID="chart-bearing"
          />
        </View>
        {!live && (
          <AppText kind="caption" color="warning">
            {t(fix ? 'chart.card.fromLastFix' : 'chart.card.noBoat')}
          </AppText>
        )}
        <PickActions {...pick} />
        {details.length > 0 && <AppText kind="caption">{details.join('\n')}</AppText>}
      </ScrollView>
    </View>
  );
});

const useStyles = makeStyles(({ colors, glove, scale, tablet }) => ({
  card: {
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: glove ? 0 : space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  picture: {
    width: PICTURE_PX * scale,
    height: PICTURE_PX * scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  grow: { flex: 1 },
  scroll: { flexGrow: 0 },
  body: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  figures: { flexDirection: 'row', gap: space.sm },
  divider: { width: 1, backgroundColor: colors.border },
  light: { fontSize: 18 * scale, lineHeight: 22 * scale, marginTop: tablet ? space.md : 6 },
  place: { fontSize: 13 * scale, lineHeight: 16 * scale },
}));
