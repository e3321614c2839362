import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { ConfirmSheet } from '../../components/dialogs/ConfirmSheet';
import { SheetFrame } from '../../components/dialogs/SheetFrame';
import { LoggingErrorBoundary } from '../../components/LoggingErrorBoundary';
import { FullScreenOverlay } from '../../components/organisms/FullScreenOverlay';
import type { MobEvent } from '../../domain/mob';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMeasured } from '../../hooks/useMeasured';
import { useMotion } from '../../hooks/useMotion';
import { formatMobEvent } from '../../presentation/mob';
import { makeStyles, space, useFrame } from '../../theme';
import { MOB_CLEARANCE_PX } from '../../theme/theme';
import { AlarmStrip } from '../alarm/AlarmStrip';
import { MaydayCard } from '../mayday/MaydayCard';
import { CancelHold } from './CancelHold';
import { EmergencyBanner } from './EmergencyBanner';
import { MobCautions } from './MobCautions';
import { MobDial } from './MobDial';
import { CasualtyPosition, MobFigures } from './MobFigures';
import { PointChoice } from './PointChoice';
import { TurnInstruction } from './TurnInstruction';

const ALARM_STRIP = (
  <LoggingErrorBoundary viewName="AlarmStrip" fallback={null}>
    <AlarmStrip />
  </LoggingErrorBoundary>
);

/** With less room than this for the dial, the warnings under it scroll. */
const MIN_DIAL_SIZE_PX = 72;

interface GuidanceProps {
  event: MobEvent;
  onOpenMayday: () => void;
  onCancelHeld: () => void;
}

function MobGuidance({ event, onOpenMayday, onCancelHeld }: GuidanceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mob } = useApp().services;
  const { width, height } = useFrame();
  const [dialBox, onDialLayout] = useMeasured();
  const dialSize = dialBox ? Math.min(dialBox.width, dialBox.height) : 0;
  const isLandscape = width > height;

  return (
    <FullScreenOverlay label={t('mob.title')} onBack={mob.hide}>
      <EmergencyBanner
        title={t('mob.title')}
        closeIcon="chevron-down"
        closeLabel={t('mob.hide')}
        onClose={mob.hide}
      />
      <View style={[styles.body, isLandscape && styles.row]}>
        <ScrollView
          tabIndex={0}
          bounces={false}
          persistentScrollbar
          style={styles.guide}
          contentContainerStyle={styles.guideContent}
        >
          {ALARM_STRIP}
          <PointChoice followedId={event.id} />
          <View onLayout={onDialLayout} style={styles.dial}>
            <LoggingErrorBoundary viewName="MobDial" fallback={null}>
              {dialSize > 0 && <MobDial event={event} size={dialSize} />}
            </LoggingErrorBoundary>
          </View>
          <TurnInstruction event={event} />
          <MobCautions event={event} />
        </ScrollView>
        <View style={isLandscape && styles.column}>
          <MobFigures event={event} />
          <View style={styles.footer}>
            <CasualtyPosition event={event} />
            <View style={styles.actions}>
              <Button
                kind="caution"
                label={t('mayday.button')}
                onPress={onOpenMayday}
                style={styles.mayday}
              />
              <CancelHold onHeld={onCancelHeld} />
            </View>
          </View>
        </View>
      </View>
    </FullScreenOverlay>
  );
}

export function MobScreen({ event }: { event: MobEvent }) {
  const { t } = useTranslation();
  const { mob } = useApp().services;
  const offered = useAppStore('mob', (state) => state.offered);
  const [eventToCancel, setEventToCancel] = useState<MobEvent | null>(null);
  const [isMaydayOpen, setMaydayOpen] = useState(false);
  const closeMayday = () => setMaydayOpen(false);
  // Keeps the heading and its quality current while the Mayday card replaces the dial.
  useMotion('digits');

  return (
    <>
      {isMaydayOpen ? (
        <LoggingErrorBoundary viewName="MaydayCard" fallback={null} onError={closeMayday}>
          <MaydayCard alarmStrip={ALARM_STRIP} onClose={closeMayday} />
        </LoggingErrorBoundary>
      ) : (
        <MobGuidance
          event={event}
          onOpenMayday={() => setMaydayOpen(true)}
          onCancelHeld={() => setEventToCancel(event)}
        />
      )}
      {offered ? (
        <ConfirmSheet
          frame={SheetFrame}
          insistent
          danger
          title={t('mob.offer.title')}
          body={t(
            offered.approximate ? 'mob.offer.approximateBody' : 'mob.offer.body',
            formatMobEvent(offered),
          )}
          confirmLabel={t('mob.offer.confirm', formatMobEvent(offered))}
          cancelLabel={t('mob.offer.drop')}
          onConfirm={mob.addOffered}
          onClose={mob.dropOffered}
        />
      ) : eventToCancel ? (
        <ConfirmSheet
          frame={SheetFrame}
          danger
          title={t('mob.cancel.title', formatMobEvent(eventToCancel))}
          body={t('mob.cancel.body', formatMobEvent(eventToCancel))}
          confirmLabel={t('mob.cancel.confirm', formatMobEvent(eventToCancel))}
          cancelLabel={t('mob.cancel.keep')}
          onConfirm={() => mob.cancel(eventToCancel.id)}
          onClose={() => setEventToCancel(null)}
        />
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ mobSize, mobZone, tabBarHeight, target }) => {
  // The buttons pass under the MOB button only where that leaves its clearance and their margin.
  const canSpanUnderMob = tabBarHeight >= target + space.sm;
  return {
    body: { flex: 1, paddingHorizontal: space.sm },
    row: { flexDirection: 'row', gap: space.sm },
    guide: { flex: 1 },
    guideContent: { flexGrow: 1, gap: space.xs, paddingVertical: space.sm },
    dial: { flexGrow: 1, minHeight: MIN_DIAL_SIZE_PX },
    column: { flex: 1.15, paddingTop: space.xs },
    footer: {
      minHeight: tabBarHeight + MOB_CLEARANCE_PX + mobSize + space.xs,
      gap: space.sm,
      paddingTop: space.xs,
      paddingBottom: canSpanUnderMob ? space.sm : space.xs,
      marginTop: space.xs,
      paddingRight: canSpanUnderMob ? mobSize + space.sm : mobZone.width - space.sm,
    },
    actions: {
      flexDirection: 'row',
      gap: space.sm,
      marginRight: canSpanUnderMob ? -(mobSize + space.sm) : 0,
    },
    mayday: { flexGrow: 1, paddingHorizontal: space.sm, paddingVertical: 0 },
  };
});
