export function AnchorSection() {
  return null;
}
