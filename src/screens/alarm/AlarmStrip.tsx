import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { Glyph } from '../../components/atoms/Glyph';
import { Words } from '../../components/atoms/Words';
import { CAUSE_ICONS } from '../../components/organisms/causeIcons';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { makeStyles, radius, space } from '../../theme';

/** An alarm in one line, for a screen that matters more. */
export function AlarmStrip() {
  const styles = useStyles();
  const { alarm } = useApp().services;
  const cause = useAppStore('alarm', ({ ringing }) => ringing[0]?.cause);
  if (!cause) return null;

  return (
    <View role="alert" style={styles.strip}>
      <Glyph name={CAUSE_ICONS[cause]} color="danger" />
      <Words kind="small" color="danger" maxFontSizeMultiplier={1.3} style={styles.title}>
        {t(`alarm.title.${cause}`)}
      </Words>
      <Button kind="danger" label={t('alarm.acknowledge')} onPress={alarm.acknowledge} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.sheet,
    borderColor: colors.danger,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
}));
