import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { MARK } from '../src/theme/mark';
import { PALETTES } from '../src/theme/palettes';

interface Drawing {
  sizePx: number;
  /** The share of the image's side that the mark's square takes. */
  share: number;
  ink: string;
  lubber?: string;
  ground?: string;
}

const { night, red, day } = PALETTES;

const DRAWINGS: Record<string, Drawing> = {
  icon: { sizePx: 1024, share: 0.92, ink: night.text, ground: night.background },
  'adaptive-icon': { sizePx: 1024, share: 0.62, ink: night.text },
  // Red on black, since the splash screen cannot know that it is night.
  splash: { sizePx: 512, share: 0.9, ink: red.stale },
  'notification-icon': { sizePx: 96, share: 1.1, ink: day.surface, lubber: day.surface },
};

for (const [name, { sizePx, share, ink, lubber = MARK.lubberColor, ground }] of Object.entries(
  DRAWINGS,
)) {
  const side = 100 / share;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${50 - side / 2} ${46 - side / 2} ${side} ${side}">
    <path d="${MARK.ball}${MARK.ticks}" fill="none" stroke="${ink}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/>
    <path d="${MARK.bowl}" fill="${ink}"/><path d="${MARK.lubber}" fill="${lubber}"/></svg>`;
  const image = new Resvg(svg, { background: ground, fitTo: { mode: 'width', value: sizePx } });
  writeFileSync(`assets/images/${name}.png`, image.render().asPng());
}
