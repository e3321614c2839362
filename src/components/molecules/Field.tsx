import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { makeStyles, radius, space, useTheme } from '../../theme';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

interface Props<Typed extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  label: string;
  unit?: string;
  hint?: string;
}

/** A labelled field of a form, with its error beside it. For numbers pass `inputMode="decimal"`. */
export function Field<Typed extends FieldValues, Parsed>({
  control,
  name,
  label,
  unit,
  hint,
  style,
  ...input
}: Props<Typed, Parsed>) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const caption = unit ? `${label} (${unit})` : label;
  return (
    <View style={styles.field}>
      <AppText kind="small" color="secondary">
        {caption}
      </AppText>
      <TextInput
        ref={ref}
        aria-label={caption}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        disableFullscreenUI
        maxFontSizeMultiplier={1.5}
        keyboardAppearance={theme.name === 'day' ? 'light' : 'dark'}
        selectionColor={theme.colors.stale}
        placeholderTextColor={theme.colors.secondary}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <View role="alert" style={styles.error}>
          <AppIcon name="alert-circle-outline" size={16} color="danger" />
          <AppText kind="caption" color="danger" style={styles.message}>
            {error.message}
          </AppText>
        </View>
      ) : hint ? (
        <AppText kind="caption">{hint}</AppText>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, target, scale }) => ({
  field: { gap: space.xs },
  input: {
    minHeight: target,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.stale,
    backgroundColor: colors.background,
    color: colors.text,
    fontSize: 18 * scale,
  },
  multiline: { minHeight: 88 * scale, paddingVertical: space.sm, verticalAlign: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  message: { flex: 1 },
}));
