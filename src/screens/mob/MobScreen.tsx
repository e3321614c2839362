import { useState } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { ConfirmSheet } from '../../components/dialogs/ConfirmSheet';
import { SheetFrame } from '../../components/dialogs/SheetFrame';
import { LoggingErrorBoundary } from '../../components/LoggingErrorBoundary';
import { FullScreenOverlay } from '../../components/organisms/FullScreenOverlay';
import type { MobEvent } from '../../domain/mob';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMeasured } from '../../hooks/useMeasured';
import { t } from '../../i18n';
import { makeStyles, space, useFrame } from '../../theme';
import { AlarmStrip } from '../alarm/AlarmStrip';
import { CancelHold } from './CancelHold';
import { MobCautions } from './MobCautions';
import { MobDial } from './MobDial';
import { MobFigures, MobSpot } from './MobFigures';
import { mobWords } from './mobWords';
import { PointChoice } from './PointChoice';

export function MobScreen({ event }: { event: MobEvent }) {
  const styles = useStyles();
  const { mob } = useApp().services;
  const { width, height } = useFrame();
  const offered = useAppStore('mob', (state) => state.offered);
  const [cancelling, setCancelling] = useState<MobEvent | null>(null);
  const [dialBox, onDialLayout] = useMeasured();
  const dialSize = dialBox ? Math.min(dialBox.width, dialBox.height) : 0;
  const wide = width > height;

  return (
    <>
      <FullScreenOverlay label={t('mob.title')} onBack={mob.hide}>
        <View style={styles.banner}>
          <AppPressable aria-label={t('mob.hide')} onPress={mob.hide} style={styles.hide}>
            <AppIcon name="chevron-down" size={30} color="onDanger" />
          </AppPressable>
          <AppText
            kind="title"
            role="heading"
            color="onDanger"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {t('mob.title')}
          </AppText>
        </View>
        <View style={[styles.body, wide && styles.abreast]}>
          <View style={styles.guide}>
            <LoggingErrorBoundary viewName="AlarmStrip" fallback={null}>
              <AlarmStrip />
            </LoggingErrorBoundary>
            <PointChoice followedId={event.id} />
            <View onLayout={onDialLayout} style={styles.dial}>
              <LoggingErrorBoundary viewName="MobDial" fallback={null}>
                {dialSize > 0 && <MobDial event={event} size={dialSize} />}
              </LoggingErrorBoundary>
            </View>
            <MobCautions event={event} />
          </View>
          <View style={wide && styles.column}>
            <MobFigures event={event} />
            <MobSpot event={event} />
            <CancelHold onHeld={() => setCancelling(event)} />
          </View>
        </View>
      </FullScreenOverlay>
      {offered ? (
        <ConfirmSheet
          frame={SheetFrame}
          insistent
          danger
          title={t('mob.offer.title')}
          body={t(
            offered.approximate ? 'mob.offer.approximateBody' : 'mob.offer.body',
            mobWords(offered),
          )}
          confirmLabel={t('mob.offer.confirm', mobWords(offered))}
          cancelLabel={t('mob.offer.drop')}
          onConfirm={mob.addOffered}
          onClose={mob.dropOffered}
        />
      ) : cancelling ? (
        <ConfirmSheet
          frame={SheetFrame}
          danger
          title={t('mob.cancel.title', mobWords(cancelling))}
          body={t('mob.cancel.body', mobWords(cancelling))}
          confirmLabel={t('mob.cancel.confirm', mobWords(cancelling))}
          cancelLabel={t('mob.cancel.keep')}
          onConfirm={() => mob.cancel(cancelling.id)}
          onClose={() => setCancelling(null)}
        />
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: target,
    backgroundColor: colors.danger,
  },
  hide: { alignItems: 'center' },
  title: { flex: 1, fontWeight: '800', letterSpacing: 1, textTransform: 'uppercase' },
  body: { flex: 1, paddingHorizontal: space.sm },
  abreast: { flexDirection: 'row', gap: space.sm },
  guide: { flex: 1, gap: space.xs, paddingVertical: space.sm },
  dial: { flex: 1 },
  column: { flex: 1.1, paddingTop: space.sm },
}));
