export function MatScreen() {
  return null;
}
