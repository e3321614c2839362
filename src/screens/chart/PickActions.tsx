import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import type { ChartPick } from '../../domain/seamarks/pick';
import { useApp } from '../../hooks/useApp';
import { getPickName } from '../../presentation/navigation';
import { makeStyles, space } from '../../theme';
import { WaypointSheet } from '../waypoints/WaypointSheet';
import { TakeBearingButton } from './plots/TakeBearingButton';

/** The row of actions on the card of a sea mark, a waypoint or a held position. */
export const PickActions = memo(function PickActions(pick: ChartPick) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chart, navigation } = useApp().services;
  const [isSheetOpen, setSheetOpen] = useState(false);
  const point = pick.waypoint ?? { ...pick.position, name: getPickName(pick) };

  function goToPick(): void {
    navigation.goTo(point);
    chart.pick(null);
  }

  return (
    <View testID="pick-actions" style={styles.row}>
      <Button
        kind="primary"
        label={t('navigation.goTo')}
        style={styles.action}
        onPress={goToPick}
      />
      <Button
        label={t(pick.waypoint ? 'waypoints.edit' : 'common.save')}
        style={styles.action}
        onPress={() => setSheetOpen(true)}
      />
      <TakeBearingButton pick={pick} style={styles.action} />
      {isSheetOpen && (
        <WaypointSheet
          initial={point}
          onSaved={chart.pickWaypoint}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
}));
