import { isSameDay } from 'date-fns/isSameDay';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import type { Bearing } from '../../domain/bearing';
import { useAppStore } from '../../hooks/useAppStore';
import { formatBearingDirection, formatBearingPosition } from '../../presentation/bearings';
import { formatDateTime } from '../../presentation/dates';
import { formatClock } from '../../presentation/time';
import { makeStyles, radius, space } from '../../theme';

const DELETE_THRESHOLD_PX = 96;
const SPRING_CONFIG = { mass: 1, stiffness: 500, damping: 35 };

interface Props {
  bearing: Bearing;
  onOpen: (bearing: Bearing) => void;
  onDelete: (id: string) => void;
}

/** A swipe either way deletes it. A tap opens its label, and a Delete button that needs no swipe. */
export const BearingRow = memo(function BearingRow({ bearing, onOpen, onDelete }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const takenMs = Date.parse(bearing.takenAt);
  const label = bearing.label ?? bearing.object?.name;
  const isToday = useAppStore('time', ({ nowMs }) => isSameDay(takenMs, nowMs));
  // A mouse that lets go of a dragged row also clicks it.
  const wasDraggedRef = useRef(false);
  const deleteBearing = () => onDelete(bearing.id);

  const renderDeleteAction = (flexDirection: 'row' | 'row-reverse') => (
    <View aria-hidden style={[styles.deleteAction, { flexDirection }]}>
      <AppIcon name="trash-can-outline" size={26} color="onDanger" />
    </View>
  );

  return (
    <Swipeable
      leftThreshold={DELETE_THRESHOLD_PX}
      rightThreshold={DELETE_THRESHOLD_PX}
      animationOptions={SPRING_CONFIG}
      renderLeftActions={() => renderDeleteAction('row')}
      renderRightActions={() => renderDeleteAction('row-reverse')}
      onSwipeableOpenStartDrag={() => (wasDraggedRef.current = true)}
      onSwipeableClose={() => (wasDraggedRef.current = false)}
      onSwipeableOpen={deleteBearing}
      containerStyle={styles.slot}
      childrenContainerStyle={styles.card}
    >
      <AppPressable
        testID="bearing"
        accessibilityHint={t('compass.bearings.rowHint')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && deleteBearing()
        }
        onPress={() => !wasDraggedRef.current && onOpen(bearing)}
        style={styles.row}
      >
        <View style={styles.line}>
          <AppText
            kind="digits"
            color={bearing.isDisturbed ? 'warning' : 'text'}
            maxFontSizeMultiplier={1.4}
            style={styles.degrees}
          >
            {formatBearingDirection(bearing)}
          </AppText>
          <AppText kind={label ? 'strong' : 'caption'} style={styles.label}>
            {label ?? t('compass.bearings.addLabel')}
          </AppText>
          <AppIcon name="pencil-outline" size={18} color="secondary" />
        </View>
        {bearing.isDisturbed && (
          <AppText kind="small" color="warning">
            {t('compass.bearings.disturbed')}
          </AppText>
        )}
        <View style={styles.details}>
          <AppText kind="caption">
            {isToday ? formatClock(takenMs) : formatDateTime(takenMs)}
          </AppText>
          <AppText kind="caption">{formatBearingPosition(bearing)}</AppText>
        </View>
      </AppPressable>
    </Swipeable>
  );
});

const useStyles = makeStyles(({ colors, scale }) => ({
  slot: { marginBottom: space.sm, borderRadius: radius.card },
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  deleteAction: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: colors.danger,
  },
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  degrees: { fontSize: 24 * scale },
  label: { flex: 1, textAlign: 'right' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
}));
