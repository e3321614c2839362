export function RecordingChip() {
  return null;
}
