export function ManualSessionScreen() {
  return null;
}
