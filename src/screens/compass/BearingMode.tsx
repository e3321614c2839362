import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { AppText } from '../../components/atoms/AppText';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useInView } from '../../hooks/useInView';
import { makeStyles, space, useFrame } from '../../theme';
import { BearingList } from './BearingList';
import { SightCard } from './SightCard';
import { SightLine } from './SightLine';

/** Of the screen's height, when it is upright. */
const CARD_SHARE = 0.23;

/** Take bearing is pressed with the eyes on a landmark, so it is large and far from MOB. */
export function BearingMode({ foot }: { foot: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bearings } = useApp().services;
  const { width, height } = useFrame();
  const sighted = useAppStore('bearings', ({ sight }) => sight !== null);
  const wide = width > height;
  useInView(bearings.aim);

  return (
    <View style={styles.mode}>
      <SightLine />
      <View style={[styles.panes, wide && styles.row]}>
        <View style={wide ? styles.sightBeside : styles.sightAbove}>
          <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.sight}>
            <AppText kind="caption">{t('compass.sight.hint')}</AppText>
            <SightCard style={!wide && { minHeight: height * CARD_SHARE }} />
            <Button
              kind="primary"
              icon="crosshairs-gps"
              label={t('compass.sight.take')}
              disabled={!sighted}
              onPress={bearings.take}
              style={styles.take}
            />
          </ScrollView>
        </View>
        <View style={styles.list}>
          <BearingList />
          {foot}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ sideways, target }) => ({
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
  sightAbove: { maxHeight: '70%' },
  sight: { flexGrow: 1, gap: space.sm },
  take: { minHeight: target + space.lg },
  list: { flex: 1, gap: space.sm },
}));
