import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { HATCH } from '../../src/components/organisms/chart/symbols/drawing';
import {
  getZonePatternImage,
  ZONE_PATTERNS,
} from '../../src/components/organisms/chart/symbols/zoneDrawings';
import { CHART_PALETTES, hatchImage } from '../../src/theme/chartPalette';
import { CATALOGUE } from './catalogue';
import { renderPattern, renderSymbol } from './render';

const OUTPUT = resolve(__dirname, '../../src/components/organisms/chart/symbols/images.json');

const images = Object.fromEntries([
  ...Object.values(CHART_PALETTES).map((palette) => [
    hatchImage(palette),
    renderPattern({ ...HATCH, viewBox: [0, 0, HATCH.side, HATCH.side] }, palette.hatch),
  ]),
  ...Object.values(CHART_PALETTES).flatMap((palette) =>
    Object.entries(ZONE_PATTERNS).map(([name, pattern]) => [
      getZonePatternImage(name, palette),
      renderPattern(pattern, palette.zone),
    ]),
  ),
  ...Object.entries(CATALOGUE).map(([name, drawing]) => [name, renderSymbol(drawing)]),
]);
writeFileSync(OUTPUT, `${JSON.stringify(images, null, 2)}\n`);
console.log(`Wrote ${Object.keys(images).length} images to ${OUTPUT}`);
