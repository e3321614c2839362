import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/atoms/AppIcon';
import { RoundButton } from '../../../components/atoms/RoundButton';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import type { WeatherChoice } from '../../../store/weatherStore';

export const LAYER_ICONS: Record<WeatherChoice, IconName> = {
  off: 'layers-off-outline',
  wind: 'weather-windy',
  waves: 'waves',
  temperature: 'thermometer',
  pressure: 'gauge',
};

/** Opens the layer picker, and shows the icon of the layer that is on. */
export function WeatherButton() {
  const { t } = useTranslation();
  const { weather } = useApp().services;
  const layer = useAppStore('weather', (state) => state.layer);
  return (
    <RoundButton
      raised
      icon={layer === 'off' ? 'weather-partly-cloudy' : LAYER_ICONS[layer]}
      label={t('weather.button')}
      active={layer !== 'off'}
      onPress={weather.togglePicker}
    />
  );
}
