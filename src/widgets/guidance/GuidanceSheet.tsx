import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Sheet } from '../../components/dialogs/Sheet';
import { LesserReading } from '../../components/molecules/Reading';
import { isOnLastLeg, type ActiveRoute } from '../../domain/navigation/activeRoute';
import { getPathLengthM } from '../../domain/navigation/leg';
import { useApp } from '../../hooks/useApp';
import { useGuidance } from '../../hooks/useGuidance';
import { useUnits } from '../../hooks/useUnits';
import { formatTargetName, shortenName } from '../../presentation/navigation';
import { UNKNOWN } from '../../presentation/quantities';
import { formatDuration } from '../../presentation/time';
import { makeStyles, space } from '../../theme';
import { useFixStatus } from '../useFixStatus';

function RemainingFigures({ route }: { route: ActiveRoute }) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const { distanceM, timeToGoS } = useGuidance();
  const { card, color } = useFixStatus();
  const laterLegsM = useMemo(() => getPathLengthM(route.points.slice(route.targetIndex)), [route]);
  return (
    <View>
      <LesserReading
        label={t('navigation.toTarget')}
        digits={formatDistance(distanceM).text}
        color={color}
      />
      <LesserReading
        label={t('navigation.timeToGo')}
        digits={timeToGoS === null ? UNKNOWN : formatDuration(timeToGoS)}
        color={color}
      />
      {!isOnLastLeg(route) && (
        <LesserReading
          label={t('navigation.toEnd')}
          digits={formatDistance(distanceM === null ? null : distanceM + laterLegsM).text}
          color={color}
        />
      )}
      {card.note && (
        <AppText kind="caption" color="warning">
          {card.note}
        </AppText>
      )}
    </View>
  );
}

export function GuidanceSheet({ route, onClose }: { route: ActiveRoute; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigation } = useApp().services;
  const { routeName, points, targetIndex, finish } = route;
  const name = formatTargetName(route);

  return (
    <Sheet
      title={routeName === null ? t('navigation.goTo') : shortenName(routeName)}
      onClose={onClose}
      actions={<Button grow label={t('navigation.stop')} onPress={navigation.stopNavigation} />}
    >
      <AppText kind="strong" aria-live="polite">
        {routeName === null
          ? name
          : t('navigation.routeTarget', { number: targetIndex + 1, total: points.length, name })}
      </AppText>
      <RemainingFigures route={route} />
      {routeName !== null && (
        <View style={styles.row}>
          <Button
            grow
            icon="skip-previous"
            label={t('navigation.previous')}
            disabled={targetIndex === 0 && !finish}
            onPress={navigation.selectPreviousPoint}
          />
          <Button
            grow
            kind="primary"
            icon={isOnLastLeg(route) ? 'flag-checkered' : 'skip-next'}
            label={t(isOnLastLeg(route) ? 'navigation.end' : 'navigation.next')}
            onPress={navigation.selectNextPoint}
          />
        </View>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(() => ({ row: { flexDirection: 'row', gap: space.sm } }));
