export function CompassSection() {
  return null;
}
