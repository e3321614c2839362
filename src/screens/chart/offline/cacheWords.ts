import type { Bounds } from '../../../domain/chart/bounds';
import { BYTES_PER_MB, totalsOf, type Packs } from '../../../domain/chartCache/ledger';
import { toRad, wrap180 } from '../../../domain/angles';
import { t } from '../../../i18n';
import { formatPosition } from '../../../presentation/position';

const NM_PER_DEG = 60;

const figure = (value: number) =>
  value.toLocaleString('en', { maximumFractionDigits: value < 10 ? 1 : 0 });

/** `0.4 MB`, `128 MB`, `37 GB`. Only nothing at all reads as zero. */
export function sizeText(bytes: number): string {
  const mb = bytes / BYTES_PER_MB;
  return mb > 10_000 ? `${figure(mb / 1000)} GB` : `${figure(mb && Math.max(0.1, mb))} MB`;
}

export function showTotals(packs: Packs) {
  const { tiles, sizeBytes } = totalsOf(packs);
  return { tiles: t('offline.tiles', { tiles: figure(tiles) }), size: sizeText(sizeBytes) };
}

export const extentText = ({ west, south, east, north }: Bounds): string =>
  t('offline.keep.extent', {
    width: figure((east - west) * NM_PER_DEG * Math.cos(toRad((south + north) / 2))),
    height: figure((north - south) * NM_PER_DEG),
  });

export const middleText = ({ west, south, east, north }: Bounds): string =>
  formatPosition({ lat: (south + north) / 2, lon: wrap180((west + east) / 2) });
