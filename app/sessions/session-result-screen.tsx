export function SessionResultScreen() {
  return null;
}
