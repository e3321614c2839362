import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { t } from '../../i18n';
import { makeStyles, radius, space } from '../../theme';
import { Glyph } from '../atoms/Glyph';
import { Touch } from '../atoms/Touch';
import { Words } from '../atoms/Words';

const TABS = [
  { route: 'index', name: 'instruments', icon: 'gauge' },
  { route: 'compass', name: 'compass', icon: 'compass-outline' },
  { route: 'chart', name: 'chart', icon: 'map-outline' },
  { route: 'tracks', name: 'tracks', icon: 'map-marker-distance' },
  { route: 'anchor', name: 'anchor', icon: 'anchor' },
] as const;

/** The bottom tabs, sized for the hand in use. */
export function TabRail({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const current = state.routes[state.index];
  return (
    <View
      role="tablist"
      style={[
        styles.rail,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {TABS.map(({ route, name, icon }) => {
        const chosen = current?.name === route;
        const color = chosen ? 'primary' : 'secondary';
        // Pressing the open tab returns its stack to the top.
        const open = () =>
          chosen
            ? navigation.emit({ type: 'tabPress', target: current.key, canPreventDefault: true })
            : navigation.navigate(route);
        return (
          <Touch key={route} role="tab" aria-selected={chosen} onPress={open} style={styles.tab}>
            {chosen && <View style={styles.mark} />}
            <Glyph name={icon} color={color} />
            <Words kind="label" color={color} maxFontSizeMultiplier={1.15} style={styles.name}>
              {t(`common.tabs.${name}`)}
            </Words>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tabBarHeight, sideways, tablet }) => ({
  rail: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    height: tabBarHeight,
    alignItems: 'center',
    ...((sideways || tablet) && { flexDirection: 'row', gap: space.sm }),
  },
  mark: {
    position: 'absolute',
    top: -1,
    left: space.md,
    right: space.md,
    height: 3,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.primary,
  },
  name: { textTransform: 'none', letterSpacing: 0 },
}));
