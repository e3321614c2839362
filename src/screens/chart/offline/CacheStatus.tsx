import { useMemo } from 'react';
import { View } from 'react-native';

import { Glyph } from '../../../components/atoms/Glyph';
import { Touch } from '../../../components/atoms/Touch';
import { Words } from '../../../components/atoms/Words';
import type { ViewedArea } from '../../../domain/chartCache/cells';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { t } from '../../../i18n';
import { makeStyles, radius, space } from '../../../theme';
import { showTotals } from './cacheWords';
import { useViewState, VIEW_LOOKS } from './useViewState';

/** The count and size of the saved tiles, and whether this view is among them. */
export function CacheStatus({ view }: { view: ViewedArea }) {
  const styles = useStyles();
  const { chartCache } = useApp().services;
  const packs = useAppStore('chartCache', (cache) => cache.packs);
  const totals = useMemo(() => showTotals(packs), [packs]);
  const state = useViewState(view);
  return (
    <Touch
      aria-label={t('offline.statusLabel', { ...totals, state: t(`offline.view.${state}`) })}
      onPress={() => chartCache.offerArea(view)}
      style={styles.card}
    >
      <Glyph name={VIEW_LOOKS[state].icon} color={VIEW_LOOKS[state].tone} />
      <View>
        <Words kind="small" maxFontSizeMultiplier={1.2}>
          {totals.size}
        </Words>
        <Words kind="caption" maxFontSizeMultiplier={1.2}>
          {totals.tiles}
        </Words>
      </View>
    </Touch>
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
