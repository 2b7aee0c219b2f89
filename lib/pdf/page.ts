import { fontFamily, themes } from '@/constants/theme';

export const A4_SIZE_PT = { width: 595, height: 842 };
export const PAGE_MARGINS_PT = { top: 34, right: 42.5, bottom: 36, left: 42.5 };

const { top, right, bottom, left } = PAGE_MARGINS_PT;

export const CONTENT_WIDTH_PT = A4_SIZE_PT.width - left - right;

/** The margins and page numbers, for a renderer that reads them from CSS. */
export const PAGE_RULE = `@page {
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    padding-top: 4px;
    vertical-align: top;
    font: 9px ${fontFamily.regular}, sans-serif;
    color: ${themes.light.colors.textTertiary};
  }
}`;
