import { createIconSet } from '@react-native-vector-icons/common';
import { memo } from 'react';

import { useTheme } from '../../theme';
import type { ColorRole } from '../../theme/palettes';
import { GLYPH_MAP } from './glyphMap';

const MaterialDesignIcons = createIconSet(GLYPH_MAP, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export type IconName = keyof typeof GLYPH_MAP;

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
