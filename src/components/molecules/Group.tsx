import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, space } from '../../theme';
import { AppText } from '../atoms/AppText';

/** A titled card of rows, with a rule between each two. */
export function Group({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <AppText kind="label" role="heading" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, i) => (
            <View key={row.key} style={i > 0 && styles.ruled}>
              {row}
            </View>
          ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs, paddingTop: space.xs },
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
}));
