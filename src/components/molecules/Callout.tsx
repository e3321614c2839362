import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, space, useTheme } from '../../theme';
import { Button } from '../atoms/Button';
import { AppIcon, type IconName } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

interface Props {
  title: string;
  body?: string;
  tone?: 'primary' | 'good' | 'warning' | 'danger';
  icon?: IconName;
  action?: ComponentProps<typeof Button>;
}

/** Something the user should know, outlined, with its remedy if there is one. */
export function Callout({ title, body, tone = 'warning', icon = 'alert-outline', action }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.callout, { borderColor: colors[tone] }]}>
      <View style={styles.message}>
        <AppIcon name={icon} color={tone} />
        <View style={styles.text}>
          <AppText kind="small" color={tone}>
            {title}
          </AppText>
          {body ? <AppText kind="caption">{body}</AppText> : null}
        </View>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  callout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  message: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  text: { flex: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
}));
