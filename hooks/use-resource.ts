import { useEffect, useState } from 'react';

type ResourceState<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: Value };

/** Calls `load` on the first render, and again only on `retry`. */
export function useResource<Value>(
  load: () => Promise<Value>,
): ResourceState<Value> & { retry(): void } {
  const [attempt, setAttempt] = useState(() => loadResource(load));
  const [state, setState] = useState<ResourceState<Value>>({ status: 'loading' });

  useEffect(() => {
    void attempt.then(setState);
  }, [attempt]);

  function retry() {
    setState({ status: 'loading' });
    setAttempt(loadResource(load));
  }

  return { ...state, retry };
}

async function loadResource<Value>(load: () => Promise<Value>): Promise<ResourceState<Value>> {
  try {
    return { status: 'ready', value: await load() };
  } catch (error) {
    console.warn('Loading a resource failed', error);
    return { status: 'failed' };
  }
}
