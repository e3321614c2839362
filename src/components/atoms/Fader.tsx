import Slider, { type SliderProps } from '@react-native-community/slider';

import { useTheme } from '../../theme';

interface Props extends Omit<SliderProps, 'ref' | 'style'> {
  label: string;
}

/** The slider, in the theme's colours. It takes the free width of a row. */
export function Fader({ label, ...slider }: Props) {
  const { colors, target } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      aria-valuemin={slider.minimumValue}
      aria-valuemax={slider.maximumValue}
      aria-valuenow={slider.value}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      tapToSeek
      {...slider}
      style={{ flex: 1, height: target }}
    />
  );
}
