import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, radius, space } from '../../theme';
import { AppIcon, type IconName } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

interface Props {
  title: string;
  /** The unit of a card's only reading. It ends the title strip, over the digits, unless a note does. */
  unit?: string;
  icon: IconName;
  /** A word at the end of the title strip, such as "No fix". */
  note?: string | false | null;
  /** Shows the note as a warning. */
  warn?: boolean;
  /** Names what a tap on the card opens. */
  linkLabel?: string;
  /** Readings. */
  children: ReactNode;
  /** Lesser readings, under a rule. */
  lesser?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The frame of every instrument and statistic. */
export function InstrumentCard({
  title,
  unit,
  icon,
  note,
  warn,
  linkLabel,
  children,
  lesser,
  style,
  testID,
}: Props) {
  const styles = useStyles();
  const unitText = unit ? (
    <AppText kind="small" maxFontSizeMultiplier={1.2}>
      {unit}
    </AppText>
  ) : null;
  return (
    <View testID={testID} style={[styles.card, style]}>
      <View style={styles.strip}>
        <View style={styles.heading}>
          <AppIcon
            name={note && warn ? 'alert-outline' : icon}
            size={16}
            color={note && warn ? 'warning' : 'secondary'}
          />
          <AppText kind="small" maxFontSizeMultiplier={1.2} style={styles.title}>
            {title}
          </AppText>
          {note ? unitText : null}
        </View>
        {note ? (
          <AppText
            kind="caption"
            color={warn ? 'warning' : 'secondary'}
            maxFontSizeMultiplier={1.2}
            style={styles.note}
          >
            {note}
          </AppText>
        ) : null}
        {!note && unitText}
        {linkLabel ? (
          <View style={styles.link}>
            <AppText kind="small" color="primary" maxFontSizeMultiplier={1.2}>
              {linkLabel}
            </AppText>
            <AppIcon name="chevron-right" size={16} color="primary" />
          </View>
        ) : null}
      </View>
      <View style={styles.body}>{children}</View>
      {lesser ? <View style={styles.lesser}>{lesser}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tablet }) => {
  const side = tablet ? space.lg : space.sm;
  const above = tablet ? space.sm : 2;
  const gap = tablet ? space.sm : space.xs;
  return {
    card: {
      flexGrow: 1,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    strip: {
      flexDirection: 'row',
      alignItems: 'center',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: gap,
      paddingHorizontal: side,
      paddingVertical: above,
      borderTopLeftRadius: radius.card - 1,
      borderTopRightRadius: radius.card - 1,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.inset,
    },
    heading: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap },
    title: { flexShrink: 1 },
    note: { fontWeight: '600' },
    link: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm },
    body: { flexGrow: 1, paddingHorizontal: side, paddingVertical: above },
    lesser: {
      marginHorizontal: side,
      paddingVertical: above,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  };
});
