import { useMemo } from 'react';
import { View } from 'react-native';

import { Glyph } from '../../../components/atoms/Glyph';
import { Touch } from '../../../components/atoms/Touch';
import { Words } from '../../../components/atoms/Words';
import type { ViewedArea } from '../../../domain/chartCache/cells';
import { pinProgress } from '../../../domain/chartCache/pins';
import { useApp } from '../../../hooks/useApp';
import { t } from '../../../i18n';
import { makeStyles, radius, space } from '../../../theme';
import { showTotals } from './cacheWords';
import { useLedger } from './useLedger';
import { useViewState, VIEW_LOOKS } from './useViewState';

/** The count and size of the saved tiles, and whether this view is among them. */
export function CacheStatus({ view }: { view: ViewedArea }) {
  const styles = useStyles();
  const { chartCache } = useApp().services;
  const { packs, pins } = useLedger();
  const totals = useMemo(() => showTotals(packs), [packs]);
  const keeping = useMemo(
    () => pins.some((pin) => !pin.paused && pinProgress(packs, pin).share < 1),
    [packs, pins],
  );
  const state = useViewState(view);
  // A tick would send a skipper to sea with a kept area half downloaded.
  const { icon, tone } = VIEW_LOOKS[keeping && state === 'saved' ? 'saving' : state];
  return (
    <Touch
      aria-label={t('offline.statusLabel', { ...totals, state: t(`offline.view.${state}`) })}
      onPress={() => chartCache.offerArea(view)}
      style={styles.card}
    >
      <Glyph name={icon} color={tone} />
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
