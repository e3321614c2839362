import { router, type Href } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { hasWatchTask } from '../../store/backgroundTasksStore';
import { makeStyles, space, useFrame } from '../../theme';
import { RoundButton } from '../atoms/RoundButton';
import { AppText } from '../atoms/AppText';
import { GpsQuality } from './GpsQuality';
import { MobChip } from './MobChip';
import { RecordingChip } from './RecordingChip';
import { ThemeSwitch } from './ThemeSwitch';
import { WatchChip } from './WatchChip';

const WIDTH_FOR_INLINE_CHIPS = 800;

interface Props {
  title: string;
  /** Shows a back button, which leads here if there is no screen to return to. */
  back?: Href;
  inSettings?: boolean;
}

export const goBack = (fallback: Href) =>
  router.canGoBack() ? router.back() : router.replace(fallback);

/** The header. Chips for whatever is running stand in it, or in a strip under it on a narrow screen. */
export const ScreenHeader = memo(function ScreenHeader({ title, back, inSettings }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inline = useFrame().width >= WIDTH_FOR_INLINE_CHIPS;
  const activeTasks = useAppStore(
    'backgroundTasks',
    (backgroundTasks) => backgroundTasks.activeTasks,
  );
  const chips = activeTasks.length > 0 && (
    <View style={styles.chips}>
      {activeTasks.includes('mob') && <MobChip />}
      {hasWatchTask(activeTasks) && <WatchChip />}
      {activeTasks.includes('track') && <RecordingChip />}
    </View>
  );

  return (
    <View
      style={[
        styles.masthead,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.bar}>
        {back && (
          <RoundButton icon="arrow-left" label={t('common.back')} onPress={() => goBack(back)} />
        )}
        <AppText
          kind="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[styles.title, !back && styles.first]}
        >
          {title}
        </AppText>
        {inline && chips}
        <GpsQuality />
        <ThemeSwitch />
        {!inSettings && (
          <RoundButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        )}
      </View>
      {!inline && chips && <View style={styles.strip}>{chips}</View>}
    </View>
  );
});

const useStyles = makeStyles(({ colors, sideways }) => ({
  masthead: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: sideways ? 0 : 2,
  },
  title: { flex: 1 },
  first: { paddingLeft: space.sm },
  strip: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.inset },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
  },
}));
