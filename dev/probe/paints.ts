const PAINT_TIMEOUT_MS = 120_000;

/** Chromium's task scheduler, which TypeScript's DOM library lacks. */
declare const scheduler: {
  postTask(task: () => void, options: { priority: 'user-blocking' }): Promise<void>;
};

/**
 * Calls `inspect` in each frame that follows a DOM change, and then `listener` with its result and
 * the time at which the main thread finished that frame. Returns a function that stops both.
 */
export function observePaints<Result>(
  inspect: () => Result,
  listener: (result: Result, paintTimeMs: number) => void,
): () => void {
  let frameId: number | undefined;

  function handleFrame() {
    frameId = undefined;
    const result = inspect();
    // This task runs after the frame's layout and paint, and before the app's waiting tasks.
    void scheduler.postTask(() => listener(result, performance.now()), {
      priority: 'user-blocking',
    });
  }

  const observer = new MutationObserver(() => {
    frameId ??= requestAnimationFrame(handleFrame);
  });
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  return () => observer.disconnect();
}

/** Resolves to the time of the first frame that shows an element matching `xpath`. */
export function waitForContent(xpath: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const stopObserving = observePaints(
      () => isShown(xpath),
      (isContentShown, paintTimeMs) => {
        if (!isContentShown) return;
        stopObserving();
        resolve(paintTimeMs);
      },
    );
    setTimeout(() => reject(new Error(`xpath=${xpath} was not painted`)), PAINT_TIMEOUT_MS);
  });
}

/** Resolves to the time of the last frame before the DOM stays unchanged for `idleMs`. */
export function waitForLastPaint(idleMs: number): Promise<number> {
  return new Promise((resolve) => {
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    const stopObserving = observePaints(
      () => clearTimeout(idleTimer),
      (_, paintTimeMs) => {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(() => {
          stopObserving();
          resolve(paintTimeMs);
        }, idleMs);
      },
    );
  });
}

function isShown(xpath: string): boolean {
  const { FIRST_ORDERED_NODE_TYPE } = XPathResult;
  const node = document.evaluate(xpath, document, null, FIRST_ORDERED_NODE_TYPE).singleNodeValue;
  return (
    node instanceof Element &&
    node.checkVisibility({ opacityProperty: true, visibilityProperty: true })
  );
}
