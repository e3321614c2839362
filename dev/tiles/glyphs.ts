import { openSync, type Font, type Glyph } from 'fontkit';
import Pbf from 'pbf';

// The glyph format's own numbers: https://github.com/mapbox/node-fontnik
const EM_PX = 24;
const BORDER_PX = 3;
const RADIUS_PX = 8;
const EDGE_LEVEL = 0.75;
const ASCENT_PX = 25;

const CURVE_STEPS = [1 / 3, 2 / 3, 1];

/** Barlow stands in for Mapbox's DIN Pro. */
const PLAIN_FACE = require.resolve('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf');
const FACES = {
  Bold: require.resolve('@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf'),
  Italic: require.resolve('@expo-google-fonts/barlow/500Medium_Italic/Barlow_500Medium_Italic.ttf'),
  Medium: require.resolve('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf'),
};

interface Edge {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

function openFont(fontstack: string): Font {
  const face = Object.entries(FACES).find(([word]) => fontstack.includes(word))?.[1] ?? PLAIN_FACE;
  return openSync(face) as Font;
}

/** A TrueType outline as straight edges. */
function flattenPath({ commands }: Glyph['path']): Edge[] {
  const edges: Edge[] = [];
  let [startX, startY, x, y] = [0, 0, 0, 0];

  function lineTo(x2: number, y2: number): void {
    edges.push({ x1: x, y1: y, x2, y2 });
    [x, y] = [x2, y2];
  }

  for (const { command, args } of commands) {
    const [ax = 0, ay = 0, bx = 0, by = 0] = args;
    if (command === 'moveTo') [startX, startY, x, y] = [ax, ay, ax, ay];
    else if (command === 'lineTo') lineTo(ax, ay);
    else if (command === 'closePath') lineTo(startX, startY);
    else {
      const [fromX, fromY] = [x, y];
      for (const t of CURVE_STEPS) {
        const along = (from: number, control: number, to: number) =>
          (1 - t) ** 2 * from + 2 * t * (1 - t) * control + t ** 2 * to;
        lineTo(along(fromX, ax, bx), along(fromY, ay, by));
      }
    }
  }
  return edges;
}

/** Distance to the outline, negative inside it. */
function getSignedDistance(edges: Edge[], x: number, y: number): number {
  let nearestSquared = Infinity;
  let winding = 0;
  for (const { x1, y1, x2, y2 } of edges) {
    const dx = x2 - x1;
    const dy = y2 - y1;
    const t = Math.max(0, Math.min(1, ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy) || 0));
    const offX = x1 + t * dx - x;
    const offY = y1 + t * dy - y;
    nearestSquared = Math.min(nearestSquared, offX * offX + offY * offY);
    if (y1 > y !== y2 > y && x < x1 + ((y - y1) * dx) / dy) winding += Math.sign(dy);
  }
  return Math.sqrt(nearestSquared) * (winding === 0 ? 1 : -1);
}

function writeGlyph({ font, codePoint }: { font: Font; codePoint: number }, pbf: Pbf): void {
  const scale = EM_PX / font.unitsPerEm;
  const glyph = font.glyphForCodePoint(codePoint);
  const outline = glyph.path.scale(scale, scale);
  const edges = flattenPath(outline);
  const box = edges.length > 0 ? outline.bbox : { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  const left = Math.floor(box.minX);
  const top = Math.ceil(box.maxY);
  const width = Math.ceil(box.maxX) - left;
  const height = top - Math.floor(box.minY);

  const stride = width + 2 * BORDER_PX;
  const field = Uint8ClampedArray.from({ length: stride * (height + 2 * BORDER_PX) }, (_, i) => {
    const x = left - BORDER_PX + (i % stride) + 0.5;
    const y = top + BORDER_PX - Math.floor(i / stride) - 0.5;
    return 255 * (EDGE_LEVEL - getSignedDistance(edges, x, y) / RADIUS_PX);
  });

  pbf.writeVarintField(1, codePoint);
  if (edges.length > 0) pbf.writeBytesField(2, new Uint8Array(field));
  pbf.writeVarintField(3, width);
  pbf.writeVarintField(4, height);
  pbf.writeSVarintField(5, left);
  pbf.writeSVarintField(6, top - ASCENT_PX);
  pbf.writeVarintField(7, Math.round(glyph.advanceWidth * scale));
}

/** The 256 characters from `first` as signed distance fields, in Mapbox's glyph format. */
export function drawGlyphRange(fontstack: string, first: number): Buffer {
  const pbf = new Pbf();
  pbf.writeMessage(
    1,
    (font: Font) => {
      pbf.writeStringField(1, fontstack);
      pbf.writeStringField(2, `${first}-${first + 255}`);
      for (const codePoint of font.characterSet) {
        if (codePoint >= first && codePoint <= first + 255)
          pbf.writeMessage(3, writeGlyph, { font, codePoint });
      }
    },
    openFont(fontstack),
  );
  return Buffer.from(pbf.finish());
}
