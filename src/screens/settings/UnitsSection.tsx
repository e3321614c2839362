import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { Pills } from '../../components/molecules/Pills';
import { LENGTH_UNITS, NORTH_REFS, SPEED_UNITS, TEMPERATURE_UNITS } from '../../domain/settings';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { findUnitRegion, UNIT_PRESETS, UNIT_REGIONS } from '../../presentation/unitPresets';
import { makeStyles, radius, space, useTheme } from '../../theme';

export function UnitsSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { change } = useApp().services.settings;
  const { speedUnit, lengthUnit, temperatureUnit } = useUnits();
  const region = useAppStore('settings', findUnitRegion);
  const headingRef = useAppStore('settings', (settings) => settings.headingRef);

  const speedPicker = (
    <View style={styles.pickerFrame}>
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
      <GroupRow
        title={t('settings.region.title')}
        hint={t(region ? 'settings.region.hint' : 'settings.region.custom')}
      >
        <Pills
          label={t('settings.region.title')}
          options={UNIT_REGIONS.map((value) => ({ value, label: t(`settings.region.${value}`) }))}
          value={region}
          onChange={(value) => change(UNIT_PRESETS[value])}
        />
      </GroupRow>
      <GroupRow title={t('settings.speedUnit.title')} end={speedPicker} />
      <GroupRow title={t('settings.lengthUnit.title')} hint={t('settings.lengthUnit.hint')}>
        <Pills
          label={t('settings.lengthUnit.title')}
          options={LENGTH_UNITS.map((value) => ({
            value,
            label: t(`settings.lengthUnit.${value}`),
          }))}
          value={lengthUnit}
          onChange={(value) => change({ lengthUnit: value })}
        />
      </GroupRow>
      <GroupRow title={t('settings.temperatureUnit.title')}>
        <Pills
          label={t('settings.temperatureUnit.title')}
          options={TEMPERATURE_UNITS.map((value) => ({
            value,
            label: t(`settings.temperatureUnit.${value}`),
          }))}
          value={temperatureUnit}
          onChange={(value) => change({ temperatureUnit: value })}
        />
      </GroupRow>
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
  pickerFrame: {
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
