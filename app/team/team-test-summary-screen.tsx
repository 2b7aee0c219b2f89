export function TeamTestSummaryScreen() {
  return null;
}
