import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useCovering } from '../../hooks/useCovering';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { AppPressable } from '../atoms/AppPressable';
import { Button } from '../atoms/Button';
import { RoundButton } from '../atoms/RoundButton';
import { AppText } from '../atoms/AppText';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons, in a row that stays in view while the rest scrolls. */
  actions?: ReactNode;
  /** Something has been typed, so dismissing the sheet asks first. */
  dirty?: boolean;
  /** Only its actions close it. */
  insistent?: boolean;
}

interface FrameProps extends SheetProps {
  /** It stays mounted, so that its content keeps its state and no field takes the focus again. */
  isHidden?: boolean;
}

/** Takes Android's back button, and hides the tabs from screen readers. */
function ModalEffects({ onBack }: { onBack: (() => void) | undefined }) {
  useBackButton(onBack);
  useCovering();
  return null;
}

/** A card over a scrim, within the thumb's reach and clear of the MOB button and the keyboard. */
export function SheetFrame({
  title,
  onClose,
  children,
  actions,
  dirty,
  insistent,
  isHidden,
}: FrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sideways, tablet, tabBarHeight, mobZone } = useTheme();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const dismiss = insistent ? undefined : () => (dirty ? setConfirmingDiscard(true) : onClose());
  const isAboveMob = !sideways && !tablet;
  // The card's own bottom padding counts toward the clearance from MOB.
  const marginBottom =
    insets.bottom + (isAboveMob ? tabBarHeight + mobZone.height - space.sm : space.sm);
  const marginHorizontal =
    Math.max(insets.left, insets.right) + (isAboveMob ? space.sm : mobZone.width);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={space.sm - marginBottom}
      style={[styles.scrim, isHidden && styles.hidden]}
    >
      {!isHidden && <ModalEffects onBack={dismiss} />}
      <AppPressable
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        onPress={dismiss}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.container,
          { marginTop: insets.top + space.sm, marginBottom, marginHorizontal },
        ]}
      >
        <View role="dialog" aria-label={title} style={styles.card}>
          <View style={styles.header}>
            <AppText kind="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </AppText>
            {dismiss && <RoundButton icon="close" label={t('common.close')} onPress={dismiss} />}
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {isConfirmingDiscard && (
            <AppText kind="strong" role="alert" style={styles.question}>
              {t('common.discard.question')}
            </AppText>
          )}
          {isConfirmingDiscard ? (
            <View testID="main-actions" style={styles.actions}>
              <Button grow kind="caution" label={t('common.discard.yes')} onPress={onClose} />
              <Button
                grow
                kind="primary"
                label={t('common.discard.no')}
                onPress={() => setConfirmingDiscard(false)}
              />
            </View>
          ) : actions ? (
            <View testID="main-actions" style={styles.actions}>
              {actions}
            </View>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, sideways, tablet, target }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  hidden: { display: 'none' },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: sideways || tablet ? 'center' : 'flex-end',
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    minHeight: target + (sideways ? 0 : space.md),
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1, paddingVertical: space.sm },
  scroll: { flexGrow: 0, marginBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingTop: 2, paddingBottom: space.sm },
  question: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  actions: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: sideways ? space.sm : space.lg,
  },
}));
