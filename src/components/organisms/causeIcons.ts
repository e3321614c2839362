import type { AlarmCause } from '../../domain/anchor/rhythms';
import type { GlyphName } from '../atoms/Glyph';

export const CAUSE_ICONS: Record<AlarmCause, GlyphName> = {
  dragging: 'anchor',
  'no-fix': 'crosshairs-off',
  'link-lost': 'link-variant-off',
};
