export function AthleteFormScreen() {
  return null;
}
