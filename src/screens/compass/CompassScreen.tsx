import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pills } from '../../components/molecules/Pills';
import { Screen } from '../../components/organisms/Screen';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMotion } from '../../hooks/useMotion';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { makeStyles, useTheme } from '../../theme';
import { BearingMode } from './BearingMode';
import { SteeringMode } from './SteeringMode';

type CompassMode = 'steering' | 'bearing';

export function CompassScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { glove, sideways, tablet } = useTheme();
  // The larger MOB button of glove mode leaves a phone no width for the icons.
  const hasIcons = tablet || !glove;
  const { bearings } = useApp().services;
  const hasTarget = useAppStore('bearings', ({ target }) => target !== null);
  const [selectedMode, setSelectedMode] = useState<CompassMode>('steering');
  const mode = hasTarget ? 'bearing' : selectedMode;
  useMotion('smooth');
  useScreenAwake('compass');

  function selectMode(nextMode: CompassMode): void {
    if (nextMode === 'steering') bearings.setTarget(null);
    setSelectedMode(nextMode);
  }

  const modeSwitch = (
    <Pills
      label={t('compass.mode.label')}
      options={[
        {
          value: 'steering',
          label: t('compass.mode.steering'),
          icon: hasIcons ? 'ship-wheel' : undefined,
        },
        {
          value: 'bearing',
          label: t('compass.mode.bearing'),
          icon: hasIcons ? 'crosshairs' : undefined,
        },
      ]}
      value={mode}
      onChange={selectMode}
    />
  );
  const Mode = mode === 'steering' ? SteeringMode : BearingMode;
  return (
    <Screen
      title={t('common.tabs.compass')}
      dock={!sideways && <View style={styles.docked}>{modeSwitch}</View>}
    >
      <Mode footer={sideways && modeSwitch} />
    </Screen>
  );
}

const useStyles = makeStyles(() => ({
  docked: { flex: 1, maxWidth: 640, justifyContent: 'center' },
}));
