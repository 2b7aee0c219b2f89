import { useDeferredValue } from 'react';

/**
 * True until the component has been shown once; React then renders it again in the background.
 * Use it to omit content that is outside the initial viewport.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
