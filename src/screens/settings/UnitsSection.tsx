import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';

import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { Pills } from '../../components/molecules/Pills';
import { NORTH_REFS, SPEED_UNITS } from '../../domain/settings';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { makeStyles, radius, space, useTheme } from '../../theme';

export function UnitsSection() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { change } = useApp().services.settings;
  const speedUnit = useAppStore('settings', (settings) => settings.speedUnit);
  const headingRef = useAppStore('settings', (settings) => settings.headingRef);

  const speedPicker = (
    <View style={styles.well}>
      <Picker
        accessibilityLabel={t('settings.speedUnit.title')}
        mode="dropdown"
        selectedValue={speedUnit}
        onValueChange={(value) => change({ speedUnit: value })}
        {...Platform.select({
          android: { dropdownIconColor: colors.text, dropdownIconRippleColor: colors.border },
          ios: { selectionColor: colors.shadow },
        })}
        itemStyle={styles.wheel}
        style={styles.picker}
      >
        {SPEED_UNITS.map((unit) => (
          <Picker.Item
            key={unit}
            value={unit}
            label={t(`settings.speedUnit.${unit}`)}
            color={colors.text}
            style={styles.item}
          />
        ))}
      </Picker>
    </View>
  );

  return (
    <Group title={t('settings.units')}>
      <GroupRow title={t('settings.speedUnit.title')} end={speedPicker} />
      <GroupRow title={t('settings.headingRef.title')} hint={t('settings.headingRef.hint')}>
        <Pills
          label={t('settings.headingRef.title')}
          options={NORTH_REFS.map((value) => ({ value, label: t(`settings.headingRef.${value}`) }))}
          value={headingRef}
          onChange={(value) => change({ headingRef: value })}
        />
      </GroupRow>
    </Group>
  );
}

const useStyles = makeStyles(({ colors, target, scale }) => ({
  well: {
    width: 184 * scale,
    paddingRight: space.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  picker: {
    minHeight: target,
    paddingLeft: space.sm,
    borderWidth: 0,
    outlineWidth: 0,
    fontFamily: 'System',
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16 * scale,
  },
  /** iOS draws a wheel. */
  wheel: { height: 2.5 * target, color: colors.text, fontSize: 18 * scale },
  item: { backgroundColor: colors.surface, color: colors.text },
}));
