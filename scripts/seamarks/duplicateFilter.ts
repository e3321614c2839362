import { createHash } from 'node:crypto';

import type { Conversion } from '../../src/domain/seamarks/fromOsm';

/**
 * `osmium export` writes a closed way twice, as a line and as an area whose ring may start at
 * another node. The returned function skips an area with the vertices and properties of an
 * earlier one.
 */
export function createDuplicateFilter() {
  const unpairedDigests = new Set<string>();
  return (conversion: Conversion): Conversion => {
    if (!('features' in conversion) || !conversion.rings) return conversion;
    const { type, features, rings } = conversion;
    const vertices = rings.flatMap((ring) => ring.slice(1).map(String)).sort();
    const digest = createHash('sha1')
      .update(JSON.stringify([vertices, features[0]?.properties]))
      .digest('base64');
    if (unpairedDigests.delete(digest)) return { skipped: 'duplicate', type };
    unpairedDigests.add(digest);
    return conversion;
  };
}
