/** "Nora Vidal · 11 Jan 2027". The read-only mark comes first, so that a long name cannot hide it. */
export function formatSessionSubtitle(
  athleteName: string,
  dateText: string,
  isOwner: boolean,
): string {
  const subtitle = `${athleteName} · ${dateText}`;
  return isOwner ? subtitle : `Shared · read-only\n${subtitle}`;
}
