export function ChartCacheSection() {
  return null;
}
