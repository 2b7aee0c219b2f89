export function AthletesScreen() {
  return null;
}
