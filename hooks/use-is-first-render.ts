import { useDeferredValue } from 'react';

/**
 * True until the component has been shown once; React then renders it again in the background.
 * Use it to leave out what is beyond the first screenful.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
