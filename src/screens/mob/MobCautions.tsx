import { AppText } from '../../components/atoms/AppText';
import { STALE_AFTER_MS } from '../../domain/fix/fix';
import { isCoarse, type MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { formatDistance } from '../../presentation/quantities';
import { formatDuration } from '../../presentation/time';
import { makeStyles, radius, space } from '../../theme';
import { mobWords } from './mobWords';

function formatFixAgeWarning(event: MobEvent): string | null {
  const { fixOffsetMs, approximate, accM } = event;
  if (fixOffsetMs === null) return t('mob.noPosition', mobWords(event));
  const ageMs = Math.abs(fixOffsetMs);
  const isOnlyCoarse = isCoarse(accM) && ageMs <= STALE_AFTER_MS;
  if (!approximate || isOnlyCoarse) return null;
  const age = formatDuration(ageMs / 1000);
  return t(`mob.approximate.${fixOffsetMs < 0 ? 'before' : 'after'}`, { age });
}

/** Every reason not to take the arrow at its word. */
export function MobCautions({ event }: { event: MobEvent }) {
  const styles = useStyles();
  const live = useAppStore('position', (position) => position.live);
  const hasCourse = useAppStore('position', ({ fix }) => fix?.cogDeg != null) && live;
  const noCompass = useAppStore('attitude', (attitude) => attitude.noCompass);
  const interference = useAppStore('attitude', (attitude) => attitude.interference);
  const cautions = [
    formatFixAgeWarning(event),
    isCoarse(event.accM) &&
      t('mob.approximate.coarse', { distance: formatDistance(event.accM).text }),
    !live && event.lat !== null && t('mob.noFix'),
    noCompass ? t(hasCourse ? 'mob.byCog' : 'mob.northUp') : interference && t('mob.interference'),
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
