export function WatchChip() {
  return null;
}
