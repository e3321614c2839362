import { AppText } from '../../components/atoms/AppText';
import type { MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { formatDistance } from '../../presentation/quantities';
import { makeStyles, radius, space } from '../../theme';
import { mobWords } from './mobWords';

function formatPositionWarning(event: MobEvent): string | null {
  const { lat, approximate, errorM } = event;
  if (lat === null) return t('mob.noPosition', mobWords(event));
  if (!approximate) return null;
  if (errorM === null) return t('mob.approximate.unconfirmed');
  return t('mob.approximate.error', { distance: formatDistance(errorM).text });
}

/** Every reason not to take the arrow at its word. */
export function MobCautions({ event }: { event: MobEvent }) {
  const styles = useStyles();
  const live = useAppStore('position', (position) => position.live);
  const hasCourse = useAppStore('position', ({ fix }) => fix?.cogDeg != null) && live;
  const noCompass = useAppStore('attitude', (attitude) => attitude.noCompass);
  const interference = useAppStore('attitude', (attitude) => attitude.interference);
  const cautions = [
    formatPositionWarning(event),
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
