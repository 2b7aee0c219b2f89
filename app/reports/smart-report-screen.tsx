export function SmartReportScreen() {
  return null;
}
