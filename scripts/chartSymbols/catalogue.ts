import { BODIES, PATTERNS } from '../../src/domain/seamarks/seamark';
import { drawBody } from '../../src/components/organisms/chart/symbols/bodies';
import type { Drawing } from '../../src/components/organisms/chart/symbols/drawing';
import {
  ISLET_DRAWING,
  OVERLAY_DRAWINGS,
  PART_DRAWINGS,
  SIGN_DRAWINGS,
  TOPMARK_DRAWINGS,
} from '../../src/components/organisms/chart/symbols/drawings';
import { TRAFFIC_ARROW } from '../../src/components/organisms/chart/symbols/zoneDrawings';

/** Every drawing, under the image name that layers know it by. */
export const CATALOGUE: Record<string, Drawing> = {
  ...OVERLAY_DRAWINGS,
  ...PART_DRAWINGS,
  ...SIGN_DRAWINGS,
  islet: ISLET_DRAWING,
  trafficArrow: TRAFFIC_ARROW,
  ...Object.fromEntries([
    ...Object.entries(TOPMARK_DRAWINGS).map(([name, drawing]) => [`top-${name}`, drawing]),
    ...BODIES.map((body) => [body, drawBody(body)]),
    ...BODIES.flatMap((body) => PATTERNS.map((part) => [`${body}-${part}`, drawBody(body, part)])),
  ]),
};
