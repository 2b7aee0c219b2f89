export function MatConnectionScreen() {
  return null;
}
