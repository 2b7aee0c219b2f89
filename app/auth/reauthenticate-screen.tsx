export function ReauthenticateScreen() {
  return null;
}
