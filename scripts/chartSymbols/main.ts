import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { CHART_PALETTES, hatchImage } from '../../src/theme/chartPalette';
import { CATALOGUE } from './catalogue';
import { renderHatch, renderSymbol } from './render';

const OUTPUT = resolve(__dirname, '../../src/components/organisms/chart/symbols/images.json');

const images = Object.fromEntries([
  ...Object.values(CHART_PALETTES).map((palette) => [
    hatchImage(palette),
    renderHatch(palette.hatch),
  ]),
  ...Object.entries(CATALOGUE).map(([name, drawing]) => [name, renderSymbol(drawing)]),
]);
writeFileSync(OUTPUT, `${JSON.stringify(images, null, 2)}\n`);
console.log(`Wrote ${Object.keys(images).length} images to ${OUTPUT}`);
