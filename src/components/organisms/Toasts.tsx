import { useCallback } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useInView } from '../../hooks/useInView';
import type { Notice } from '../../store/noticeStore';
import { makeStyles, radius, space, useFrame, useTheme } from '../../theme';
import { Button } from '../atoms/Button';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const ICONS = {
  good: 'check-circle-outline',
  warning: 'alert-outline',
  primary: 'information-outline',
} as const;

interface NoticeCardProps {
  notice: Notice;
  /** The width at the screen's left edge that the toast's area leaves out. */
  indentPx: number;
}

function NoticeCard({ notice: { text, tone, action }, indentPx }: NoticeCardProps) {
  const styles = useStyles();
  const { colors, mobZone, sideways } = useTheme();
  const insets = useSafeAreaInsets();
  // In landscape a toast reaches down to the MOB button.
  const marginPx = Math.max(insets.left, insets.right) + (sideways ? mobZone.width : space.md);
  const width = useFrame().width - indentPx - 2 * marginPx;
  const color = tone ?? 'primary';
  const runAction = () => {
    action?.run();
    Toast.hide();
  };
  return (
    <View role="alert" testID="toast" style={[styles.toast, { width, borderColor: colors[color] }]}>
      <AppIcon name={ICONS[color]} color={color} />
      <AppText kind="small" style={styles.text}>
        {text}
      </AppText>
      {action && <Button kind="primary" label={action.label} onPress={runAction} />}
    </View>
  );
}

/**
 * Shows the waiting notices. A warning gets its full duration in the foreground. Any other notice
 * ends early when the next one arrives or the app enters the background.
 */
export function Toasts() {
  const styles = useStyles();
  const { services, stores } = useApp();
  const { headerHeight, target } = useTheme();
  const { top } = useSafeAreaInsets();
  // On the MOB screen a toast covers the banner's title, and neither its button nor the dial.
  const isOnMobScreen = useAppStore('mob', (mob) => mob.showing === 'screen');
  const area = isOnMobScreen
    ? { top: top - space.xs, left: target - space.md }
    : { top: top + headerHeight, left: 0 };
  const notice = useAppStore('notice', ({ waiting }) => waiting[0]);
  const isSuperseded = useAppStore(
    'notice',
    ({ waiting }) => waiting.length > 1 && waiting[0]?.tone !== 'warning',
  );

  const showNotice = useCallback(() => {
    // On return to the foreground this runs before the render, so `notice` may have been withdrawn.
    if (!notice || !stores.notice.getState().waiting.includes(notice)) return;
    const dismissNotice = () => services.dismissNotice(notice);
    if (isSuperseded) return dismissNotice();

    const isWarning = notice.tone === 'warning';
    const durationMs = isWarning || notice.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    AccessibilityInfo.announceForAccessibility(notice.text);
    // The library's own timer would keep running in the background.
    Toast.show({ type: 'notice', autoHide: false, onHide: dismissNotice });
    const timer = setTimeout(() => Toast.hide(), durationMs);
    return () => {
      clearTimeout(timer);
      if (!isWarning && !stores.device.getState().foreground) dismissNotice();
    };
  }, [notice, isSuperseded, services, stores]);
  useInView(showNotice);

  return (
    // The library keeps `topOffset` while a toast shows, so a parent follows a rotation instead.
    <View style={[styles.area, area]}>
      <Toast
        topOffset={space.xs}
        config={{ notice: () => notice && <NoticeCard notice={notice} indentPx={area.left} /> }}
        type="notice"
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  area: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'box-none' },
  toast: {
    maxWidth: 560,
    minHeight: target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.sheet,
    borderWidth: 1.5,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  text: { flex: 1, paddingVertical: space.xs },
}));
