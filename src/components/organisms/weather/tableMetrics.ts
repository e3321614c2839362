export const MAX_FONT_SCALE = 1.3;

/** The forecast table's cells have a fixed size, so that its labels and columns line up. */
export function getCellSize(theme: { scale: number; fontScale: number; target: number }) {
  const textScale = theme.scale * Math.max(1, Math.min(theme.fontScale, MAX_FONT_SCALE));
  return {
    width: Math.max(theme.target, Math.round(50 * textScale)),
    height: Math.round(18 * textScale),
  };
}
