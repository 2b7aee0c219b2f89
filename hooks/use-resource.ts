import { useEffect, useState } from 'react';

type ResourceState<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: Value };

/** Calls `load` on the first render, and again only on `retry`. */
export function useResource<Value>(
  load: () => Promise<Value>,
): ResourceState<Value> & { retry(): void } {
  const [promise, setPromise] = useState(load);
  const [state, setState] = useState<ResourceState<Value>>({ status: 'loading' });

  useEffect(() => {
    promise.then(
      (value) => setState({ status: 'ready', value }),
      (error: unknown) => {
        console.warn('Loading a resource failed', error);
        setState({ status: 'failed' });
      },
    );
  }, [promise]);

  function retry() {
    setState({ status: 'loading' });
    setPromise(load());
  }

  return { ...state, retry };
}
