export function TeamTestSetupScreen() {
  return null;
}
