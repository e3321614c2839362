import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Callout } from '../../components/molecules/Callout';
import { ShortCardContext } from '../../components/molecules/Reading';
import { Screen } from '../../components/organisms/Screen';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';
import { useMotion } from '../../hooks/useMotion';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { makeStyles, space, useFrame, useTheme } from '../../theme';
import { TallTilesContext } from '../../widgets/tallTiles';
import { TileGrid } from './TileGrid';

/**
 * The height that the tiles need at the normal text size: with lesser readings, with labels over
 * the digits, and with labels beside them.
 */
const NEEDED = {
  upright: { tall: 610, over: 480, beside: 440 },
  wide: { tall: 400, over: 280, beside: 250 },
};

export function InstrumentsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permissions } = useApp().services;
  const { headerHeight, tabBarHeight, scale, fontScale } = useTheme();
  const { width, height } = useFrame();
  const insets = useSafeAreaInsets();
  const remedy = useLocationRemedy();
  const approximate = useAppStore('permissions', (grants) => grants.preciseLocation === 'denied');
  useMotion('digits');
  useScreenAwake('instruments');

  const wide = width > height;
  const needed = NEEDED[wide ? 'wide' : 'upright'];
  const bars = insets.top + headerHeight + tabBarHeight + insets.bottom + space.sm;
  const room = (height - bars) / (scale * fontScale);
  const scrolls = room < needed.beside || remedy !== null || approximate;

  return (
    <Screen title={t('common.tabs.instruments')} layout={scrolls ? 'scroll' : 'bleed'}>
      {remedy ? (
        <Callout
          icon="map-marker-off-outline"
          {...remedy}
          action={{ ...remedy.action, kind: 'primary' }}
        />
      ) : approximate ? (
        <Callout
          title={t('permissions.approximate.title')}
          body={t('permissions.approximate.body')}
          action={{
            label: t('permissions.approximate.action'),
            onPress: () => void permissions.remedy('preciseLocation'),
          }}
        />
      ) : null}
      <View style={scrolls ? styles.scrolling : styles.fitted}>
        <ShortCardContext value={!scrolls && room < needed.over}>
          <TallTilesContext value={!scrolls && room >= needed.tall}>
            <TileGrid wide={wide} besideMob={!scrolls} />
          </TallTilesContext>
        </ShortCardContext>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ sideways }) => ({
  fitted: { flex: 1, padding: space.sm },
  scrolling: { flexGrow: 1, minHeight: sideways ? 300 : 520 },
}));
