export type ProgressListener = (fraction: number) => void;

/** Yields `items` in batches, and lets the UI render and handle touches between two of them. */
export async function* iterateBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  onProgress: ProgressListener,
): AsyncGenerator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    yield items.slice(startIndex, startIndex + batchSize);
    onProgress(Math.min((startIndex + batchSize) / items.length, 1));
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}
