import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon, type IconName } from '../../../components/atoms/AppIcon';
import { AppPressable } from '../../../components/atoms/AppPressable';
import { AppText } from '../../../components/atoms/AppText';
import type { ViewedArea } from '../../../domain/chartCache/cells';
import { getPinProgress, isPinComplete } from '../../../domain/chartCache/pins';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatCacheTotals } from '../../../presentation/chartCache';
import { getPinStatus } from '../../../store/chartCacheStore';
import { makeStyles, radius, space, useTheme } from '../../../theme';
import { useCacheUsage } from './useCacheUsage';
import { useViewStatus, VIEW_STATUS_STYLES } from './useViewStatus';

interface Heading {
  text: string;
  icon: IconName;
  tone: 'primary' | 'warning';
}

/** The heading for an unfinished download or for paused saving, or null if there is neither. */
function useActivityHeading(): Heading | null {
  const { t } = useTranslation();
  const { packs, pins, isFull } = useCacheUsage();
  const pin = useMemo(() => {
    const incompletePins = pins.filter((each) => !isPinComplete(packs, each));
    return incompletePins.find(({ paused }) => !paused) ?? incompletePins[0];
  }, [packs, pins]);
  const pinStatus = useAppStore('chartCache', (cache) => pin && getPinStatus(cache, pin, isFull));
  const isAutoSavePaused = useAppStore('chartCache', (cache) => cache.isAutoSavePaused);

  if (!pin) {
    if (!isAutoSavePaused) return null;
    return { text: t('offline.button.paused'), icon: 'pause', tone: 'warning' };
  }
  const pct = Math.floor(getPinProgress(packs, pin).progress * 100);
  return pinStatus === 'downloading'
    ? { text: t('offline.button.saving', { pct }), icon: 'download', tone: 'primary' }
    : { text: t('offline.button.stopped', { pct }), icon: 'pause', tone: 'warning' };
}

/** Opens the download sheet. It shows the cache's tile count and size, and whether `view` is saved. */
export function DownloadButton({ view }: { view: ViewedArea }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { chartCache } = useApp().services;
  const packs = useAppStore('chartCache', (cache) => cache.packs);
  const totals = useMemo(() => t('offline.cache.totals', formatCacheTotals(packs)), [packs, t]);
  const viewStatus = useViewStatus(view);
  const statusStyle = VIEW_STATUS_STYLES[viewStatus];
  const activity = useActivityHeading();
  const { text, icon, tone }: Heading = activity ?? {
    text: t('offline.button.download'),
    icon: 'download',
    tone: 'primary',
  };

  return (
    <AppPressable
      aria-label={t('offline.button.label', {
        heading: text,
        totals,
        status: t(`offline.view.${viewStatus}`),
      })}
      onPress={() => chartCache.setSheetView(view)}
      style={[styles.button, { borderColor: colors[tone] }]}
    >
      <View style={styles.heading}>
        <AppIcon name={icon} size={18} color={tone} />
        <AppText kind="small" color={tone} maxFontSizeMultiplier={1.2}>
          {text}
        </AppText>
        {!activity && <AppIcon name={statusStyle.icon} size={16} color={statusStyle.tone} />}
      </View>
      <AppText kind="caption" maxFontSizeMultiplier={1.2} style={styles.totals}>
        {totals}
      </AppText>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  button: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  totals: { fontSize: 12 * scale, lineHeight: 16 * scale },
}));
