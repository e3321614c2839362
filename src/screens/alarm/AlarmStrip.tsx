export function AlarmStrip() {
  return null;
}
