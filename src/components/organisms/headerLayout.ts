import type { Theme } from '../../theme/theme';

export type ChipKind = 'mob' | 'watch' | 'track';

export interface HeaderLayout {
  hasTitle: boolean;
  /** The chips and the GPS quality take two lines. */
  isStacked: boolean;
  hasGpsText: boolean;
  hasThemeSwitch: boolean;
  hasSettingsButton: boolean;
}

interface HeaderContent {
  title: string;
  chips: ChipKind[];
  hasBackButton: boolean;
  isInSettings: boolean;
}

/** The width that each part's longest usual text needs on a phone, at the normal text size. */
const INLINE_WIDTHS_PX = { mob: 120, watch: 124, track: 140, gps: 88 };
const STACKED_WIDTHS_PX = { mob: 64, watch: 84, track: 72, gps: 56 };
const GPS_ICON_WIDTH_PX = 24;
const TITLE_CHARACTER_WIDTH_PX = 9;
const TITLE_PADDING_PX = 12;

/** The most that the system's text size enlarges one-line text. Stacked text keeps its size. */
export const MAX_HEADER_FONT_SCALE = 1.2;

/** Each step applies on top of those before it. */
const COMPACTION_STEPS: Partial<HeaderLayout>[] = [
  { isStacked: true },
  { hasTitle: false, isStacked: false },
  { isStacked: true },
  { hasGpsText: false },
  // Settings has the same controls.
  { hasThemeSwitch: false },
];

function estimateWidthPx(layout: HeaderLayout, content: HeaderContent, theme: Theme): number {
  const fontScale = Math.min(theme.fontScale, MAX_HEADER_FONT_SCALE);
  const getPartWidthPx = (part: ChipKind | 'gps') =>
    layout.isStacked ? STACKED_WIDTHS_PX[part] : INLINE_WIDTHS_PX[part] * fontScale;

  const chipsPx = content.chips.reduce((sum, chip) => sum + getPartWidthPx(chip), 0);
  const gpsPx = layout.hasGpsText ? getPartWidthPx('gps') : GPS_ICON_WIDTH_PX;
  const titlePx = layout.hasTitle
    ? content.title.length * TITLE_CHARACTER_WIDTH_PX * fontScale + TITLE_PADDING_PX
    : 0;
  const buttons = [content.hasBackButton, layout.hasThemeSwitch, layout.hasSettingsButton];
  return (chipsPx + gpsPx + titlePx) * theme.scale + buttons.filter(Boolean).length * theme.target;
}

/** The fullest layout that fits `content` in one row of `widthPx`. */
export function getHeaderLayout(
  content: HeaderContent,
  widthPx: number,
  theme: Theme,
): HeaderLayout {
  let layout: HeaderLayout = {
    hasTitle: true,
    isStacked: false,
    hasGpsText: true,
    hasThemeSwitch: true,
    hasSettingsButton: !content.isInSettings,
  };
  const isTooWide = () => estimateWidthPx(layout, content, theme) > widthPx;

  // Only chips displace the title.
  if (content.chips.length === 0) return { ...layout, isStacked: isTooWide() };

  for (const step of COMPACTION_STEPS) {
    if (isTooWide()) layout = { ...layout, ...step };
  }
  // Back leads to a screen that has the Settings button.
  return isTooWide() && content.hasBackButton ? { ...layout, hasSettingsButton: false } : layout;
}
