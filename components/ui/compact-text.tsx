import { createContext, type ReactNode } from 'react';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/**
 * Limits the growth of the text inside it, as the system does in its own bars. For pinned parts,
 * which would leave no room for the content, and for cells of a fixed width.
 */
export function CompactText({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
