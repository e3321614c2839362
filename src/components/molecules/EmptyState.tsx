import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, space, useTheme } from '../../theme';
import { AppIcon, type IconName } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen or a list that has nothing to show, and says why. */
export function EmptyState({ icon, title, body, children }: Props) {
  const styles = useStyles();
  const { sideways } = useTheme();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <AppIcon name={icon} size={sideways ? 28 : 44} color="primary" />
      </View>
      <AppText kind="title" role="heading" center>
        {title}
      </AppText>
      {body ? (
        <AppText color="secondary" center style={styles.body}>
          {body}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale, sideways }) => ({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: sideways ? space.sm : space.md,
    padding: sideways ? space.sm : space.xl,
  },
  badge: {
    padding: sideways ? space.sm : space.xl,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: { maxWidth: (sideways ? 560 : 400) * scale },
}));
