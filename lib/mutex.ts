export type Mutex = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. */
export function createMutex(): Mutex {
  let tail: Promise<unknown> = Promise.resolve();

  return (operation) => {
    const result = tail.then(operation);
    // The caller receives the rejection through `result`; the next operation runs regardless.
    tail = result.catch(() => undefined);
    return result;
  };
}
