import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { RoundButton } from '../../components/atoms/RoundButton';
import { bearingDeg, distanceM } from '../../domain/geodesy';
import type { Waypoint } from '../../domain/navigation/waypoint';
import { collapseWhitespace, truncateText } from '../../domain/text';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { formatPosition } from '../../presentation/position';
import { makeStyles, radius, space } from '../../theme';

const NOTE_PREVIEW_LENGTH = 60;

/** The distance and bearing from the boat, or with no live fix the waypoint's position. */
function WaypointRange({ waypoint }: { waypoint: Waypoint }) {
  const { formatDistance, formatTrueDirection } = useUnits();
  const range = useAppStore('position', ({ fix, live }) => {
    if (!fix || !live) return null;
    const distance = formatDistance(distanceM(fix, waypoint)).text;
    return `${distance} · ${formatTrueDirection(bearingDeg(fix, waypoint)).text}`;
  });
  if (!range) return <AppText kind="caption">{formatPosition(waypoint)}</AppText>;
  return (
    <AppText kind="small" color="primary">
      {range}
    </AppText>
  );
}

interface Props {
  waypoint: Waypoint;
  onEdit: (waypoint: Waypoint) => void;
}

export const WaypointRow = memo(function WaypointRow({ waypoint, onEdit }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chart, navigation } = useApp().services;
  const { name, note } = waypoint;

  function showOnChart(): void {
    chart.showWaypoint(waypoint);
    router.navigate('/chart');
  }

  function goToWaypoint(): void {
    navigation.goTo(waypoint);
    chart.showBoat();
    router.navigate('/chart');
  }

  return (
    <View style={styles.row}>
      <AppPressable testID="waypoint-row" onPress={() => onEdit(waypoint)} style={styles.text}>
        <AppText kind="strong">{name}</AppText>
        <WaypointRange waypoint={waypoint} />
        {note !== '' && (
          <AppText kind="caption">
            {truncateText(collapseWhitespace(note), NOTE_PREVIEW_LENGTH)}
          </AppText>
        )}
      </AppPressable>
      <RoundButton
        icon="map-outline"
        label={t('waypoints.showOnChart', { name })}
        onPress={showOnChart}
      />
      <AppPressable
        aria-label={t('navigation.goToNamed', { name })}
        onPress={goToWaypoint}
        style={styles.goTo}
      >
        <AppText kind="small" color="primary" center maxFontSizeMultiplier={1.3}>
          {t('navigation.goTo')}
        </AppText>
      </AppPressable>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingVertical: space.sm, paddingLeft: space.md },
  goTo: {
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
