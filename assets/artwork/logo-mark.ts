export const LOGO_MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
<path d="M5 56h54" stroke="#6F9DB2" stroke-width="6" stroke-linecap="round"/>
<path d="M10 46Q27.16 -8.6 44.3 22" fill="none" stroke="#9B78F8" stroke-width="6" stroke-linecap="round"/>
<circle cx="53.1" cy="43.3" r="6" fill="currentColor"/>
</svg>`;
