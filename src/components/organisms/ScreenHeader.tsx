import { router, type Href } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../hooks/useAppStore';
import { isAnchorIdle } from '../../store/anchorStore';
import { hasWatchTask, type BackgroundTask } from '../../store/backgroundTasksStore';
import { makeStyles, space, useFrame, useTheme } from '../../theme';
import { RoundButton } from '../atoms/RoundButton';
import { AppText } from '../atoms/AppText';
import { StackedChipContext } from '../molecules/StatusChip';
import { GpsQuality } from './GpsQuality';
import { getHeaderLayout, MAX_HEADER_FONT_SCALE, type ChipKind } from './headerLayout';
import { MobChip } from './MobChip';
import { RecordingChip } from './RecordingChip';
import { ThemeSwitch } from './ThemeSwitch';
import { WatchChip } from './WatchChip';

interface Props {
  title: string;
  /** Shows a back button, which leads here if there is no screen to return to. */
  back?: Href;
  inSettings?: boolean;
}

const goBack = (fallback: Href) => (router.canGoBack() ? router.back() : router.replace(fallback));

function getChipKinds(activeTasks: BackgroundTask[], hasIdleAnchor: boolean): ChipKind[] {
  const chips: ChipKind[] = [];
  if (activeTasks.includes('mob')) chips.push('mob');
  if (hasWatchTask(activeTasks) || hasIdleAnchor) chips.push('watch');
  if (activeTasks.includes('track')) chips.push('track');
  return chips;
}

/** One row of fixed height. Chips for what is running take the title's place when space is short. */
export const ScreenHeader = memo(function ScreenHeader({ title, back, inSettings = false }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const widthPx = useFrame().width - insets.left - insets.right - 2 * space.xs;
  const chips = getChipKinds(
    useAppStore('backgroundTasks', (state) => state.activeTasks),
    useAppStore('anchor', isAnchorIdle),
  );
  const layout = getHeaderLayout(
    { title, chips, hasBackButton: Boolean(back), isInSettings: inSettings },
    widthPx,
    theme,
  );

  return (
    <View
      testID="header"
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.row}>
        {back && (
          <RoundButton
            testID="back-button"
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => goBack(back)}
          />
        )}
        {layout.hasTitle && (
          <AppText
            kind="title"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={[styles.title, !back && styles.leadingTitle]}
          >
            {title}
          </AppText>
        )}
        <View style={[styles.chips, !layout.hasTitle && styles.leadingChips]}>
          <StackedChipContext value={layout.isStacked}>
            {chips.includes('mob') && <MobChip />}
            {chips.includes('watch') && <WatchChip />}
            {chips.includes('track') && <RecordingChip />}
          </StackedChipContext>
        </View>
        <GpsQuality isStacked={layout.isStacked} hasText={layout.hasGpsText} />
        {layout.hasThemeSwitch && <ThemeSwitch />}
        {layout.hasSettingsButton && (
          <RoundButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        )}
      </View>
      <View style={styles.divider} />
    </View>
  );
});

const useStyles = makeStyles(({ colors, headerHeight }) => ({
  header: { backgroundColor: colors.surface },
  row: {
    height: headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
  leadingTitle: { paddingLeft: space.sm },
  chips: { flexShrink: 1, flexDirection: 'row' },
  leadingChips: { flexGrow: 1 },
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
}));
