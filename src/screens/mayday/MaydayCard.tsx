import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { FullScreenOverlay } from '../../components/organisms/FullScreenOverlay';
import { isActive } from '../../domain/mob';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { createMaydayCall, formatSharedPosition } from '../../presentation/maydayCall';
import { makeStyles, radius, space } from '../../theme';
import { EmergencyBanner } from '../mob/EmergencyBanner';
import { CallScript } from './CallScript';

interface Props {
  /** Shown above the call, where the alarm screen cannot cover the card. */
  alarmStrip?: ReactNode;
  onClose: () => void;
}

/** The distress call to read out, with the casualty's position during a MOB and the boat's otherwise. */
export function MaydayCard({ alarmStrip, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyPosition, sharePosition } = useApp().services.positionSharing;
  const boat = useAppStore('settings', (settings) => settings.boat);
  const situation = {
    position: useAppStore('position', (position) => position),
    casualties: useAppStore('mob', (mob) => mob.events).filter(isActive),
    nowMs: useAppStore('time', (time) => time.nowMs),
  };
  const sharedText = formatSharedPosition(situation);

  return (
    <FullScreenOverlay label={t('mayday.title')} onBack={onClose}>
      <EmergencyBanner
        title={t('mayday.title')}
        closeIcon="close"
        closeLabel={t('common.close')}
        onClose={onClose}
      />
      {alarmStrip}
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <View style={styles.reminders}>
          <AppText kind="small" maxFontSizeMultiplier={1.5}>
            {t('mayday.dsc')}
          </AppText>
          <AppText kind="small" maxFontSizeMultiplier={1.5}>
            {t('mayday.channel')}
          </AppText>
        </View>
        <CallScript paragraphs={createMaydayCall(boat, situation)} />
        <AppText color="secondary" style={styles.footnote}>
          {t('mayday.repeat')}
        </AppText>
      </ScrollView>
      <View style={styles.actions}>
        {sharedText !== null && (
          <>
            <Button
              icon="content-copy"
              label={t('mayday.copy')}
              onPress={() => void copyPosition(sharedText)}
              style={styles.action}
            />
            <Button
              icon="share-variant-outline"
              label={t('mayday.share')}
              onPress={() => void sharePosition(sharedText)}
              style={styles.action}
            />
          </>
        )}
      </View>
    </FullScreenOverlay>
  );
}

const useStyles = makeStyles(({ colors, mobZone, sideways, tablet, tabBarHeight }) => {
  // An upright phone has no width to spare, so there the buttons stand beside the MOB button.
  const hasGutter = sideways || tablet;
  return {
    scroll: { marginRight: hasGutter ? mobZone.width - space.sm : 0 },
    content: { gap: space.sm, padding: tablet ? space.xl : space.sm },
    reminders: { padding: space.sm, borderRadius: radius.card, backgroundColor: colors.inset },
    footnote: { paddingTop: space.xs },
    actions: {
      minHeight: hasGutter ? 0 : tabBarHeight + mobZone.height,
      flexDirection: hasGutter ? 'row' : 'column',
      gap: space.sm,
      padding: space.sm,
      paddingRight: mobZone.width,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    action: { flexGrow: 1 },
  };
});
