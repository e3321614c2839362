import { AppText } from '../../components/atoms/AppText';
import type { MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';
import { useArrowReference } from '../../hooks/useArrowReference';
import { t } from '../../i18n';
import { formatDistance } from '../../presentation/quantities';
import type { PositionState } from '../../store/positionStore';
import { makeStyles, radius, space } from '../../theme';
import { mobWords } from './mobWords';
import { useRangeTo } from './useRangeTo';

function formatPositionWarning(event: MobEvent): string | null {
  const { lat, approximate, errorM } = event;
  if (lat === null) return t('mob.noPosition', mobWords(event));
  if (!approximate) return null;
  if (errorM === null) return t('mob.approximate.unconfirmed');
  return t('mob.approximate.error', { distance: formatDistance(errorM).text });
}

function formatFixWarning({ fix, live }: PositionState, hasRange: boolean): string | null {
  if (!live || !fix) return t(hasRange ? 'mob.noFix' : 'mob.noRange');
  if (fix.quality !== 'coarse') return null;
  return t('mob.coarseFix', { distance: formatDistance(fix.accM).text });
}

/** Every reason why the point, the range or the arrow may be wrong. */
export function MobCautions({ event }: { event: MobEvent }) {
  const styles = useStyles();
  const hasRange = useRangeTo(event) !== null;
  const fixWarning = useAppStore('position', (position) => formatFixWarning(position, hasRange));
  const arrowWarning = useArrowReference().warning;
  const cautions = [
    formatPositionWarning(event),
    event.lat !== null && fixWarning,
    hasRange && arrowWarning,
  ].filter(Boolean);
  if (cautions.length === 0) return null;
  return (
    <AppText
      kind="small"
      color="warning"
      center
      aria-live="polite"
      maxFontSizeMultiplier={1.3}
      style={styles.cautions}
    >
      {cautions.join('\n')}
    </AppText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cautions: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderColor: colors.warning,
    borderRadius: radius.card,
  },
}));
