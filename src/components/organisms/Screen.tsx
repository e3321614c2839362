import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePane } from '../../hooks/usePane';
import { makeStyles, space, useTheme } from '../../theme';
import { ScreenHeader } from './ScreenHeader';

interface Props extends ComponentProps<typeof ScreenHeader> {
  /**
   * `fixed` and `scroll` keep the content clear of the MOB button. `bleed` gives it the whole area,
   * and it must then leave `theme.mobZone` free itself.
   */
  layout?: 'fixed' | 'scroll' | 'bleed';
  /** The screen's main actions, in a row beside the MOB button. */
  dock?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen. In a `SplitScreen` it shares that screen's header. */
export function Screen({ layout = 'fixed', dock, children, ...header }: Props) {
  const styles = useStyles();
  const { sideways } = useTheme();
  const insets = useSafeAreaInsets();
  const pane = usePane();
  const docked = layout !== 'bleed' && (Boolean(dock) || !sideways);
  return (
    <View style={styles.screen}>
      {!pane && <ScreenHeader {...header} />}
      <View
        style={[
          styles.fill,
          layout !== 'bleed' && styles.besideMob,
          { marginLeft: insets.left, marginRight: insets.right },
        ]}
      >
        {layout === 'scroll' ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={styles.column}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {docked && (
          <View
            style={[
              styles.dock,
              layout === 'scroll' && styles.ruled,
              pane === 'side' && styles.sideDock,
            ]}
          >
            <View testID="main-actions" style={styles.actions}>
              {dock}
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, mobSize, mobZone, sideways }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  besideMob: { paddingRight: sideways ? mobZone.width - space.sm : 0 },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 800,
    gap: space.md,
    padding: space.sm,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  dock: {
    justifyContent: 'center',
    paddingLeft: space.sm,
    ...(sideways
      ? { paddingRight: space.sm, paddingVertical: space.xs }
      : { paddingRight: mobZone.width, paddingVertical: space.sm, minHeight: mobZone.height }),
  },
  sideDock: { paddingRight: space.sm },
  actions: { flexDirection: 'row', gap: space.sm, minHeight: sideways ? 0 : mobSize },
}));
