import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express from 'express';

import {
  BANDS,
  getCellBand,
  getGridTile,
  isCell,
  type Cell,
} from '../../src/domain/chartCache/cells';
import { PACK_FONTS } from '../../src/domain/chartCache/packStyle';
import { drawGlyphRange } from './glyphs';
import { loadMarkLayers, matchesRecipe } from './markLayers';
import { NAME_LAYERS } from './names';
import { TEST_TOKEN, type Bundle } from './protocol';
import { createTileset, type Tileset } from './tileset';
import { createWaterFeatures } from './water';

/** Latin letters, and punctuation such as the prime of a minute. */
const PACKED_GLYPH_RANGES = [0, 8192];

function bundleCell(cell: Cell, tilesets: Map<string, Tileset>): Bundle {
  const [column, row, gridZoom] = getGridTile(cell);
  const { minZoom, maxZoom } = BANDS[getCellBand(cell)];
  const bundle: Bundle = {};
  for (const [name, getTile] of tilesets) {
    for (let z = minZoom; z <= maxZoom; z += 1) {
      const side = 2 ** (z - gridZoom);
      for (let i = 0; i < side * side; i += 1) {
        const x = column * side + (i % side);
        const y = row * side + Math.floor(i / side);
        const tile = Buffer.from(getTile(z, x, y));
        if (tile.length > 0) bundle[`${name}/${z}/${x}/${y}.pbf`] = tile.toString('base64');
      }
    }
  }
  return bundle;
}

/** Stands in for Mapbox on loopback. Port 0 takes any free one. */
export async function startTileServer(port: number) {
  const tilesets = new Map([
    ['base', createTileset({ water: createWaterFeatures(), ...NAME_LAYERS })],
    ['seamarks', createTileset(await loadMarkLayers(), matchesRecipe)],
  ]);
  const drawnRanges = new Map<string, Buffer>();

  function getGlyphRange(fontstack: string, first: number): Buffer {
    const key = `${fontstack}/${first}`;
    const range = drawnRanges.get(key) ?? drawGlyphRange(fontstack, first);
    drawnRanges.set(key, range);
    return range;
  }

  const app = express();
  app.use(cors(), (request, response, next) => {
    // So that only the app's own packs can make the chart draw with this server gone.
    response.set('Cache-Control', 'no-store');
    if (request.query.access_token === TEST_TOKEN) next();
    else response.status(401).json({ message: 'Not Authorized - Invalid Token' });
  });
  app.get('/fonts/:fontstack/:first-:last.pbf', ({ params }, response) => {
    response.send(getGlyphRange(params.fontstack, Number(params.first)));
  });
  app.use(({ query: { fault } }, response, next) => {
    if (fault === '429' || fault === '503') response.sendStatus(Number(fault));
    else if (fault !== 'hang') next();
  });
  app.get('/:tileset/:z/:x/:y.pbf', ({ params: { tileset, z, x, y } }, response, next) => {
    const getTile = tilesets.get(tileset);
    if (getTile) response.send(getTile(Number(z), Number(x), Number(y)));
    else next();
  });
  app.get('/packs/glyphs', (_request, response) => {
    const entries = Object.values(PACK_FONTS).flatMap((fonts) =>
      PACKED_GLYPH_RANGES.map((first) => [
        `fonts/${fonts.join()}/${first}-${first + 255}.pbf`,
        getGlyphRange(fonts.join(), first).toString('base64'),
      ]),
    );
    response.json(Object.fromEntries(entries));
  });
  app.get('/packs/:cell', ({ params: { cell } }, response, next) => {
    if (isCell(cell)) response.json(bundleCell(cell, tilesets));
    else next();
  });

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close(): Promise<void> {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
