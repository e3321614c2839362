import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { makeStyles, radius, space, useTheme } from '../../theme';
import { AppIcon } from '../atoms/AppIcon';
import { RoundButton } from '../atoms/RoundButton';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name: themeName, colors } = useTheme();
  return (
    <View style={styles.field}>
      <AppIcon name="magnify" color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={1.5}
        keyboardAppearance={themeName === 'day' ? 'light' : 'dark'}
        selectionColor={colors.stale}
        placeholderTextColor={colors.secondary}
        style={styles.input}
      />
      {value !== '' && (
        <RoundButton icon="close" label={t('common.search.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale, target }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.stale,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target,
    paddingHorizontal: space.sm,
    color: colors.text,
    fontSize: 16 * scale,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
