import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, space } from '../../theme';
import { Glyph, type GlyphName } from '../atoms/Glyph';
import { Touch } from '../atoms/Touch';
import { Words } from '../atoms/Words';

interface Props {
  title: string;
  hint?: string;
  icon?: GlyphName;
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
      {icon && <Glyph name={icon} color="secondary" />}
      <View style={styles.words}>
        <Words>{title}</Words>
        {hint ? <Words kind="caption">{hint}</Words> : null}
      </View>
      {value ? (
        <Words kind="strong" color={onPress ? 'primary' : 'secondary'} style={styles.value}>
          {value}
        </Words>
      ) : null}
      {end}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touch
          role={checked === undefined ? 'button' : 'switch'}
          aria-checked={checked}
          onPress={onPress}
          style={styles.line}
        >
          {line}
          {checked === undefined ? (
            <Glyph name="chevron-right" color="secondary" />
          ) : (
            <Glyph
              name={checked ? 'toggle-switch' : 'toggle-switch-off-outline'}
              size={48}
              color={checked ? 'primary' : 'secondary'}
            />
          )}
        </Touch>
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
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  below: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
}));
