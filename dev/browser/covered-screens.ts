/**
 * In a browser the navigators hide a covered screen with `display: none`. Its list then measures
 * every row as empty and renders all of them. On a phone a covered screen keeps its layout.
 */
export function keepCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `div[style*="display: none"] {
    display: flex !important;
    visibility: hidden;
    content-visibility: hidden;
  }`;
  document.head.append(style);
}
