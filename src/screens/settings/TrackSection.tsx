export function TrackSection() {
  return null;
}
