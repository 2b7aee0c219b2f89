export function TeamTestScreen() {
  return null;
}
