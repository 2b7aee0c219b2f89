export function SmartSessionScreen() {
  return null;
}
