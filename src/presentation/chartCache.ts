import { toRad, wrap180 } from '../domain/angles';
import { getBoundsCenter, type Bounds } from '../domain/chart/bounds';
import { BYTES_PER_MB, getPackTotals, type Packs } from '../domain/chartCache/cacheIndex';
import { t } from '../i18n';
import { formatCount, formatShortNumber } from './numbers';
import { formatPosition } from './position';
import { getUnitSymbol } from './quantities';

const NM_PER_DEG = 60;

const formatAmount = (value: number) =>
  value < 10 ? formatShortNumber(value, 1) : formatCount(value);

/** `0.4 MB`, `128 MB`, `37 GB`. Only 0 bytes reads as zero. */
export function formatByteSize(sizeBytes: number): string {
  const sizeMb = sizeBytes / BYTES_PER_MB;
  if (sizeMb > 10_000) return `${formatAmount(sizeMb / 1000)} ${getUnitSymbol('GB')}`;
  return `${formatAmount(sizeMb === 0 ? 0 : Math.max(0.1, sizeMb))} ${getUnitSymbol('MB')}`;
}

export function formatCacheTotals(packs: Packs) {
  const { tiles, sizeBytes } = getPackTotals(packs);
  return {
    tiles: t('offline.tiles', { count: tiles, tiles: formatCount(tiles) }),
    size: formatByteSize(sizeBytes),
  };
}

export const formatAreaExtent = ({ west, south, east, north }: Bounds): string =>
  t('offline.download.extent', {
    width: formatAmount((east - west) * NM_PER_DEG * Math.cos(toRad((south + north) / 2))),
    height: formatAmount((north - south) * NM_PER_DEG),
    unit: getUnitSymbol('nm'),
  });

export function formatAreaCenter(bounds: Bounds): string {
  const { lat, lon } = getBoundsCenter(bounds);
  return formatPosition({ lat, lon: wrap180(lon) });
}
