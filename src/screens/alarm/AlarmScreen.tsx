import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { Glyph } from '../../components/atoms/Glyph';
import { Touch } from '../../components/atoms/Touch';
import { Words } from '../../components/atoms/Words';
import { CAUSE_ICONS } from '../../components/organisms/causeIcons';
import { Takeover } from '../../components/organisms/Takeover';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { showDistance } from '../../presentation/quantities';
import { alarmWords } from '../../services/alarm/words';
import type { Ringing } from '../../store/alarmStore';
import { makeStyles, radius, space, useFrame } from '../../theme';

const INK = { color: 'onDanger', center: true, maxFontSizeMultiplier: 1.3 } as const;

function Distance({ ringing: { cause, distM, radiusM } }: { ringing: Ringing }) {
  const { width, height } = useFrame();
  const fontSize = Math.round(Math.min(width / 5, height / (width > height ? 6 : 10)));
  if (distM === null) return null;

  return (
    <View>
      <Words
        {...INK}
        kind="digits"
        testID="alarm-distance"
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {showDistance(distM).text}
      </Words>
      <Words {...INK} kind="strong">
        {t(cause === 'dragging' ? 'alarm.fromAnchor' : 'alarm.whenLastSeen')}
      </Words>
      {radiusM !== null && <Words {...INK}>{t('alarm.radius', { radiusM })}</Words>}
    </View>
  );
}

/** Covers every tab for as long as an alarm rings. */
export function AlarmScreen() {
  const styles = useStyles();
  const { alarm } = useApp().services;
  const ringing = useAppStore('alarm', (state) => state.ringing[0]);
  if (!ringing) return null;

  const { title, detail } = alarmWords(ringing);
  const acknowledge = () => {
    alarm.acknowledge();
    router.navigate('/anchor');
  };

  return (
    <Takeover label={title} ground="danger">
      <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.message}>
        <View style={styles.cause}>
          <Glyph name={CAUSE_ICONS[ringing.cause]} size={72} color="onDanger" />
          <Words {...INK} kind="headline" role="heading" style={styles.title}>
            {title}
          </Words>
          <Words {...INK} kind="strong">
            {detail}
          </Words>
        </View>
        <Distance ringing={ringing} />
      </ScrollView>
      <View style={styles.action}>
        <Touch onPress={acknowledge} style={styles.acknowledge}>
          <Words {...INK} kind="headline" color="danger">
            {t('alarm.acknowledge')}
          </Words>
        </Touch>
        <Words {...INK} kind="caption">
          {t('alarm.returns')}
        </Words>
      </View>
    </Takeover>
  );
}

const useStyles = makeStyles(({ colors, mobRoom, scale, sideways, tabBarHeight }) => ({
  scroll: { marginHorizontal: sideways ? mobRoom : space.lg },
  message: {
    flexGrow: 1,
    flexDirection: sideways ? 'row' : 'column',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: space.md,
    paddingVertical: space.md,
  },
  cause: {
    flexShrink: sideways ? 1 : 0,
    maxWidth: 360 * scale,
    alignItems: 'center',
    gap: space.sm,
  },
  title: { fontSize: 32 * scale, lineHeight: 40 * scale },
  action: {
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: sideways ? mobRoom + space.sm : space.lg,
    marginBottom: sideways ? space.md : tabBarHeight + mobRoom,
  },
  acknowledge: {
    width: '100%',
    maxWidth: 560,
    minHeight: 96 * scale,
    borderRadius: radius.sheet,
    backgroundColor: colors.onDanger,
  },
}));
