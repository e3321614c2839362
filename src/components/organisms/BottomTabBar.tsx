import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, radius, space } from '../../theme';
import { AppIcon } from '../atoms/AppIcon';
import { AppPressable } from '../atoms/AppPressable';
import { AppText } from '../atoms/AppText';

const TABS = [
  { route: 'index', name: 'instruments', icon: 'gauge' },
  { route: 'compass', name: 'compass', icon: 'compass-outline' },
  { route: 'chart', name: 'chart', icon: 'map-outline' },
  { route: 'tracks', name: 'tracks', icon: 'map-marker-distance' },
  { route: 'anchor', name: 'anchor', icon: 'anchor' },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  /** The route's key if this tab is selected, otherwise null. */
  activeRouteKey: string | null;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({ tab, activeRouteKey, navigation }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = activeRouteKey !== null;
  const color = isSelected ? 'primary' : 'secondary';

  function handlePress(): void {
    // `tabPress` on the selected tab pops its stack to the first screen.
    if (isSelected)
      navigation.emit({ type: 'tabPress', target: activeRouteKey, canPreventDefault: true });
    else navigation.navigate(tab.route);
  }

  return (
    <AppPressable role="tab" aria-selected={isSelected} onPress={handlePress} style={styles.tab}>
      {isSelected && <View style={styles.mark} />}
      <AppIcon name={tab.icon} color={color} />
      <AppText kind="label" color={color} maxFontSizeMultiplier={1.15} style={styles.name}>
        {t(`common.tabs.${tab.name}`)}
      </AppText>
    </AppPressable>
  );
});

/** The bottom tabs, sized for the hand in use. */
export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const current = state.routes[state.index];
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.divider} />
      {TABS.map((tab) => (
        <TabButton
          key={tab.route}
          tab={tab}
          activeRouteKey={current?.name === tab.route ? current.key : null}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, glove, tabBarHeight, sideways, tablet }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface },
  divider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    height: tabBarHeight,
    alignItems: 'center',
    ...((sideways || tablet) && { flexDirection: 'row', gap: space.sm }),
  },
  mark: {
    position: 'absolute',
    top: 0,
    left: space.md,
    right: space.md,
    height: 3,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.primary,
  },
  // Five glove targets fill the narrowest phone, so the longest name must fit in one.
  name: { textTransform: 'none', letterSpacing: glove ? -0.4 : 0 },
}));
