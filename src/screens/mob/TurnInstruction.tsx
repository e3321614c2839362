import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import type { MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';
import { useTurnDeg } from '../../hooks/useArrowReference';
import { formatTurn } from '../../presentation/turn';
import { getFixStatus } from '../../store/positionSelectors';
import { makeStyles } from '../../theme';
import { useRangeTo } from './useRangeTo';

/** Which way to steer. Without a good fix a warning takes its place; otherwise it keeps its height. */
export function TurnInstruction({ event }: { event: MobEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasGoodFix = useAppStore('position', getFixStatus) === 'good';
  const turnDeg = useTurnDeg(useRangeTo(event)?.trueDeg ?? null);
  if (!hasGoodFix && event.lat !== null) return null;
  const instruction = turnDeg !== null ? formatTurn(turnDeg) : '\u00A0';
  return (
    <AppText
      kind="headline"
      center
      maxFontSizeMultiplier={1.1}
      testID="mob-turn"
      style={styles.text}
    >
      {event.lat === null ? t('mob.waitingForGps') : instruction}
    </AppText>
  );
}

const useStyles = makeStyles(({ tablet }) => ({
  text: tablet ? {} : { fontSize: 22, lineHeight: 28 },
}));
