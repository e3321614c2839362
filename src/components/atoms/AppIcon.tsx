import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';

import { useTheme } from '../../theme';
import type { ColorRole } from '../../theme/palettes';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** An icon. It is decoration: whatever holds it carries the label. */
export const AppIcon = memo(function AppIcon({ name, size = 22, color = 'text' }: Props) {
  const { colors, scale } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={Math.round(size * scale)}
      color={colors[color]}
    />
  );
});
