import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import type { Notice } from '../../store/noticeStore';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { Button } from '../atoms/Button';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

const ICONS = {
  good: 'check-circle-outline',
  warning: 'alert-outline',
  primary: 'information-outline',
} as const;

function NoticeCard({ notice: { text, tone, action } }: { notice: Notice }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = tone ?? 'primary';
  const act = () => {
    action?.run();
    Toast.hide();
  };
  return (
    <View role="alert" testID="toast" style={[styles.toast, { borderColor: colors[color] }]}>
      <AppIcon name={ICONS[color]} color={color} />
      <AppText kind="small" style={styles.text}>
        {text}
      </AppText>
      {action && <Button kind="primary" label={action.label} onPress={act} />}
    </View>
  );
}

/** Shows the waiting notices. A warning gets its full time; any other gives way to the next. */
export function Toasts() {
  const { dismissNotice } = useApp().services;
  const { target } = useTheme();
  const { top } = useSafeAreaInsets();
  const foreground = useAppStore('device', (device) => device.foreground);
  const notice = useAppStore('notice', ({ waiting }) => (foreground ? waiting[0] : undefined));
  const overtaken = useAppStore(
    'notice',
    ({ waiting }) => waiting.length > 1 && waiting[0]?.tone !== 'warning',
  );

  useEffect(() => {
    if (!notice) return;
    if (overtaken) return dismissNotice(notice);
    AccessibilityInfo.announceForAccessibility(notice.text);
    Toast.show({
      type: 'notice',
      visibilityTime: notice.action || notice.tone === 'warning' ? 6000 : 3000,
      onHide: () => dismissNotice(notice),
    });
  }, [notice, overtaken, dismissNotice]);

  return (
    <Toast
      topOffset={top + target + space.md}
      config={{ notice: () => notice && <NoticeCard notice={notice} /> }}
      type="notice"
    />
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  toast: {
    width: '94%',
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
