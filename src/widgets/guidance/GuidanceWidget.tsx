import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../components/atoms/AppPressable';
import { RoundButton } from '../../components/atoms/RoundButton';
import { InstrumentCard } from '../../components/molecules/InstrumentCard';
import { isOnLastLeg, type ActiveRoute } from '../../domain/navigation/activeRoute';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useActiveRoute } from '../../hooks/useGuidance';
import { useMeasured } from '../../hooks/useMeasured';
import { formatTargetTitle } from '../../presentation/navigation';
import { makeStyles, space, useTheme } from '../../theme';
import { GuidanceFigures } from './GuidanceFigures';
import { GuidanceSheet } from './GuidanceSheet';
import { useGuidanceNote } from './useGuidanceNote';

/** A narrower card leaves its quick action to the sheet. */
const MIN_FIGURES_WIDTH_PX = 220;

interface CardProps {
  route: ActiveRoute;
  onOpenSheet: () => void;
}

/** Next once it is offered, Stop where no other point is left to choose, and otherwise the sheet. */
function QuickAction({ route, onOpenSheet }: CardProps) {
  const { t } = useTranslation();
  const { navigation } = useApp().services;
  const isPastTarget = useAppStore('navigation', (state) => state.isPastTarget);
  if (isPastTarget && !isOnLastLeg(route)) {
    return (
      <RoundButton
        active
        icon="skip-next"
        label={t('navigation.nextPoint')}
        onPress={navigation.selectNextPoint}
      />
    );
  }
  if (route.finish || isPastTarget || route.points.length === 1) {
    return (
      <RoundButton icon="close" label={t('navigation.stop')} onPress={navigation.stopNavigation} />
    );
  }
  return <RoundButton icon="dots-vertical" label={t('navigation.options')} onPress={onOpenSheet} />;
}

function GuidanceCard({ route, onOpenSheet }: CardProps) {
  const styles = useStyles();
  const { scale, target } = useTheme();
  const [size, onLayout] = useMeasured();
  const hasQuickAction = !size || size.width >= MIN_FIGURES_WIDTH_PX * scale + target;
  return (
    <InstrumentCard
      title={formatTargetTitle(route)}
      icon={route.finish ? 'flag-checkered' : 'flag-outline'}
      testID="tile-guidance"
      {...useGuidanceNote()}
    >
      <View onLayout={onLayout} style={styles.body}>
        <GuidanceFigures />
        {hasQuickAction && <QuickAction route={route} onOpenSheet={onOpenSheet} />}
      </View>
    </InstrumentCard>
  );
}

/** Bearing, distance, cross-track error and ETA. It renders nothing without a destination. */
export const GuidanceWidget = memo(function GuidanceWidget() {
  const { t } = useTranslation();
  const styles = useStyles();
  const route = useActiveRoute();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const openSheet = () => setSheetOpen(true);
  if (!route && isSheetOpen) setSheetOpen(false);
  if (!route) return null;

  return (
    <View style={styles.widget}>
      <GuidanceCard route={route} onOpenSheet={openSheet} />
      <AppPressable aria-label={t('navigation.details')} onPress={openSheet} style={styles.cover} />
      {isSheetOpen && <GuidanceSheet route={route} onClose={() => setSheetOpen(false)} />}
    </View>
  );
});

const useStyles = makeStyles(({ target }) => ({
  widget: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginRight: -space.xs,
  },
  cover: { position: 'absolute', top: 0, bottom: 0, left: 0, right: target + space.md },
}));
