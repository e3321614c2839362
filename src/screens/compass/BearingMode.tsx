import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useInView } from '../../hooks/useInView';
import { makeStyles, space, useFrame } from '../../theme';
import { BearingList } from './BearingList';
import { BearingTargetCard } from './BearingTargetCard';
import { SightCard } from './SightCard';
import { SightLine } from './SightLine';

const TAKE_BUTTON_HEIGHT_PX = 64;
/** Holds the newest bearing, with a warning and its details on two lines. */
const MIN_LIST_HEIGHT_PX = 104;

/** Take bearing is pressed with the eyes on a landmark, so it is large and far from MOB. */
export function BearingMode({ footer }: { footer: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bearings } = useApp().services;
  const { width, height } = useFrame();
  const hasSight = useAppStore('bearings', ({ sight }) => sight !== null);
  const isLandscape = width > height;
  const target = useAppStore('bearings', (state) => state.target);
  useInView(bearings.aim);

  function takeBearing(): void {
    const isSaved = bearings.take();
    if (isSaved && target) router.navigate('/chart');
  }

  return (
    <View style={styles.mode}>
      <SightLine />
      <View style={[styles.panes, isLandscape && styles.row]}>
        <View style={[styles.sight, isLandscape ? styles.sightBeside : styles.sightAbove]}>
          <SightCard />
          <Button
            kind="primary"
            icon="crosshairs-gps"
            label={t('compass.sight.take')}
            disabled={!hasSight}
            onPress={takeBearing}
            style={styles.take}
            testID="take-bearing"
          />
        </View>
        <View style={isLandscape ? styles.listBeside : styles.listBelow}>
          {target ? <BearingTargetCard name={target.name} /> : <BearingList />}
          {footer}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ scale, sideways }) => ({
  mode: {
    flex: 1,
    flexDirection: 'row',
    paddingTop: space.sm,
    paddingRight: space.sm,
    paddingBottom: sideways ? space.sm : 0,
  },
  panes: { flex: 1, columnGap: space.md, rowGap: space.sm },
  row: { flexDirection: 'row' },
  sightBeside: { flex: 0.85 },
  sightAbove: { flexGrow: 2 },
  sight: { gap: space.sm },
  take: { minHeight: TAKE_BUTTON_HEIGHT_PX * scale },
  listBeside: { flex: 1, gap: space.xs },
  listBelow: { flexGrow: 3, flexShrink: 1, flexBasis: MIN_LIST_HEIGHT_PX },
}));
