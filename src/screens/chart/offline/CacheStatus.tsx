import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../../components/atoms/AppIcon';
import { AppPressable } from '../../../components/atoms/AppPressable';
import { AppText } from '../../../components/atoms/AppText';
import type { ViewedArea } from '../../../domain/chartCache/cells';
import { pinProgress } from '../../../domain/chartCache/pins';
import { useApp } from '../../../hooks/useApp';
import { formatCacheTotals } from '../../../presentation/chartCache';
import { makeStyles, radius, space } from '../../../theme';
import { useLedger } from './useLedger';
import { useViewState, VIEW_LOOKS } from './useViewState';

/** The count and size of the saved tiles, and whether this view is among them. */
export function CacheStatus({ view }: { view: ViewedArea }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chartCache } = useApp().services;
  const { packs, pins } = useLedger();
  const totals = useMemo(() => formatCacheTotals(packs), [packs]);
  const keeping = useMemo(
    () => pins.some((pin) => !pin.paused && pinProgress(packs, pin).share < 1),
    [packs, pins],
  );
  const state = useViewState(view);
  // A tick would send a skipper to sea with a kept area half downloaded.
  const { icon, tone } = VIEW_LOOKS[keeping && state === 'saved' ? 'saving' : state];
  return (
    <AppPressable
      aria-label={t('offline.statusLabel', { ...totals, state: t(`offline.view.${state}`) })}
      onPress={() => chartCache.offerArea(view)}
      style={styles.card}
    >
      <AppIcon name={icon} color={tone} />
      <View>
        <AppText kind="small" maxFontSizeMultiplier={1.2}>
          {totals.size}
        </AppText>
        <AppText kind="caption" maxFontSizeMultiplier={1.2}>
          {totals.tiles}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
