import { View } from 'react-native';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppText } from '../../components/atoms/AppText';
import type { ActiveRoute } from '../../domain/navigation/activeRoute';
import { useTurnDeg } from '../../hooks/useArrowReference';
import { useActiveRoute, useGuidance } from '../../hooks/useGuidance';
import { useUnits } from '../../hooks/useUnits';
import { formatTargetTitle } from '../../presentation/navigation';
import { formatTurn } from '../../presentation/turn';
import { makeStyles, radius, space } from '../../theme';
import { useFixStatus } from '../../widgets/useFixStatus';

function TargetFigures({ route }: { route: ActiveRoute }) {
  const styles = useStyles();
  const { formatDistance, formatTrueDirection } = useUnits();
  const { bearingDeg, distanceM } = useGuidance();
  const turnDeg = useTurnDeg(route.finish ? null : bearingDeg);
  const { card, color } = useFixStatus();
  const advice = card.note ?? (turnDeg === null ? null : formatTurn(turnDeg));
  return (
    <View testID="compass-target" style={styles.strip}>
      <AppIcon name={route.finish ? 'flag-checkered' : 'flag-outline'} color="secondary" />
      <View style={styles.text}>
        <AppText kind="caption" maxFontSizeMultiplier={1.2}>
          {formatTargetTitle(route)}
        </AppText>
        {advice && (
          <AppText kind="small" color={card.note ? 'warning' : 'text'} maxFontSizeMultiplier={1.2}>
            {advice}
          </AppText>
        )}
      </View>
      <View style={styles.figures}>
        <AppText kind="digits" color={color} maxFontSizeMultiplier={1.2} style={styles.bearing}>
          {formatTrueDirection(bearingDeg).text}
        </AppText>
        <AppText kind="caption" maxFontSizeMultiplier={1.2}>
          {formatDistance(distanceM).text}
        </AppText>
      </View>
    </View>
  );
}

/** Names the turn to the target, because on a direct-read ball its marker lies on the other side. */
export function TargetStrip() {
  const route = useActiveRoute();
  return route && <TargetFigures route={route} />;
}

const useStyles = makeStyles(({ colors, scale }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  bearing: { fontSize: 22 * scale, lineHeight: 24 * scale },
}));
