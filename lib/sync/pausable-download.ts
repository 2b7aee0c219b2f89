import type { SyncApi } from '@/lib/api/sync';

export type PausableDownload = {
  api: SyncApi;
  pause(): void;
  resume(): void;
};

/**
 * While paused, `api` withholds the pages of a download that has more to come. Applying a page
 * holds the database for longer than a landing may wait.
 */
export function createPausableDownload(api: SyncApi): PausableDownload {
  let resumed: Promise<void> | undefined;
  let resolveResumed: (() => void) | undefined;

  return {
    api: {
      ...api,
      async pull(query, signal) {
        const page = await api.pull(query, signal);
        if (page.hasMore) await resumed;
        return page;
      },
    },
    pause() {
      resumed ??= new Promise((resolve) => (resolveResumed = resolve));
    },
    resume() {
      resolveResumed?.();
      resumed = undefined;
    },
  };
}
