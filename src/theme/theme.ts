import { PALETTES, type ThemeName } from './palettes';
import { space } from './tokens';

export interface Frame {
  width: number;
  height: number;
}

export type Build = 'phone' | 'sideways' | 'tablet';

export function buildOf({ width, height }: Frame): Build {
  if (Math.min(width, height) >= 600) return 'tablet';
  return width > height ? 'sideways' : 'phone';
}

/** The least distance from the MOB button to any other control. */
export const MOB_CLEARANCE_PX = space.xl;

export function createTheme(name: ThemeName, build: Build, glove: boolean, systemFontScale = 1) {
  const tablet = build === 'tablet';
  const sideways = build === 'sideways';
  const target = glove ? 64 : tablet ? 56 : 44;
  const mobSize = tablet ? 88 : glove ? 72 : 64;
  return {
    name,
    colors: PALETTES[name],
    tablet,
    /** A phone on its side, where height is scarce. */
    sideways,
    glove,
    /** The least width and height of anything that can be pressed. */
    target,
    /** Multiplies text and icon sizes. */
    scale: tablet ? 1.25 : 1,
    /** The system's text size, from 1 to 2, which `AppText` applies on top of `scale`. */
    fontScale: Math.max(1, Math.min(2, systemFontScale)),
    headerHeight: sideways ? target : Math.max(target, 48),
    tabBarHeight: sideways ? target : Math.max(target, 52),
    mobSize,
    /** The area at the right, directly above the tab bar, that holds no control except MOB. */
    mobZone: {
      width: MOB_CLEARANCE_PX + mobSize + space.sm,
      height: mobSize + 2 * MOB_CLEARANCE_PX,
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;
