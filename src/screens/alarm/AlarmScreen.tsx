export function AlarmScreen() {
  return null;
}
