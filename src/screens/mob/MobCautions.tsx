import { AppText } from '../../components/atoms/AppText';
import type { MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';
import { useArrowReference } from '../../hooks/useArrowReference';
import { useUnits } from '../../hooks/useUnits';
import { formatFixWarning, formatPositionWarning } from '../../presentation/mob';
import { makeStyles, radius, space } from '../../theme';
import { useRangeTo } from './useRangeTo';

/** Every reason why the point, the range or the arrow may be wrong. */
export function MobCautions({ event }: { event: MobEvent }) {
  const styles = useStyles();
  const { lengthUnit } = useUnits();
  const hasRange = useRangeTo(event) !== null;
  const fixWarning = useAppStore('position', (position) =>
    formatFixWarning(position, hasRange, lengthUnit),
  );
  const arrowWarning = useArrowReference().warning;
  const cautions = [
    formatPositionWarning(event, lengthUnit),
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
