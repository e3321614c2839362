import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, space } from '../../theme';
import { AppIcon, type IconName } from '../atoms/AppIcon';
import { AppPressable } from '../atoms/AppPressable';
import { AppText } from '../atoms/AppText';

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
  value?: string;
  /** Makes the whole row a button, or a switch when `checked` is given. */
  onPress?: () => void;
  checked?: boolean;
  /** A control at the end of a row that is not itself pressed. */
  end?: ReactNode;
  /** A control under the title, such as pills. */
  children?: ReactNode;
}

export function GroupRow({ title, hint, icon, value, onPress, checked, end, children }: Props) {
  const styles = useStyles();
  const line = (
    <>
      {icon && <AppIcon name={icon} color="secondary" />}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {hint ? <AppText kind="caption">{hint}</AppText> : null}
      </View>
      {value ? (
        <AppText kind="strong" color={onPress ? 'primary' : 'secondary'} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {end}
    </>
  );
  return (
    <View>
      {onPress ? (
        <AppPressable
          role={checked === undefined ? 'button' : 'switch'}
          aria-checked={checked}
          onPress={onPress}
          style={styles.line}
        >
          {line}
          {checked === undefined ? (
            <AppIcon name="chevron-right" color="secondary" />
          ) : (
            <AppIcon
              name={checked ? 'toggle-switch' : 'toggle-switch-off-outline'}
              size={48}
              color={checked ? 'primary' : 'secondary'}
            />
          )}
        </AppPressable>
      ) : (
        <View style={styles.line}>{line}</View>
      )}
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ target }) => ({
  line: {
    minHeight: target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  below: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
}));
