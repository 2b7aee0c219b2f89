import type { MatLink } from '@/lib/mat/mat-link';
import type { MatIdentity, MatState, MatStore } from '@/lib/mat/mat-state';
import type { Unsubscribe } from '@/lib/services';

export const RECONNECT_DELAY_MS = 3000;
/** Attempts per series. A return to the foreground starts a new series. */
export const MAX_RECONNECT_ATTEMPT_COUNT = 20;

function getReconnectTarget(state: MatState): MatIdentity | null {
  const isUnconnected = state.status === 'disconnected' || state.status === 'lost';
  if (!isUnconnected || state.isReconnecting) return null;
  if (state.bluetooth !== 'ready' || !state.isAppActive) return null;

  const mat = state.rememberedMats.find(({ id }) => id === state.lastMatId);
  return mat ? { id: mat.id, name: mat.name } : null;
}

/** Tries the last mat whenever it could be connected and is not, without showing the attempts. */
export function startAutoReconnect(store: MatStore, link: MatLink): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let seriesNumber = 0;

  function cancelSeries(): void {
    seriesNumber += 1;
    clearTimeout(timer);
  }

  function scheduleAttempt(attemptIndex: number): void {
    if (attemptIndex >= MAX_RECONNECT_ATTEMPT_COUNT) return;
    timer = setTimeout(() => void runAttempt(attemptIndex), RECONNECT_DELAY_MS);
  }

  async function runAttempt(attemptIndex: number): Promise<void> {
    const state = store.getState();
    const mat = getReconnectTarget(state);
    if (mat === null) return;
    // Connecting during a scan is unreliable on Android.
    if (state.scanStatus === 'scanning') return scheduleAttempt(attemptIndex);

    const attemptSeriesNumber = seriesNumber;
    const result = await link.open(mat);
    if (result === 'failed' && attemptSeriesNumber === seriesNumber) {
      scheduleAttempt(attemptIndex + 1);
    }
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    const hasTarget = getReconnectTarget(state) !== null;
    if (hasTarget === (getReconnectTarget(previousState) !== null)) return;

    cancelSeries();
    if (!hasTarget) return;

    // Android needs a pause after a connection or an attempt has ended.
    const hasJustEnded = state.status !== previousState.status || previousState.isReconnecting;
    if (hasJustEnded) scheduleAttempt(0);
    else void runAttempt(0);
  });

  return () => {
    unsubscribe();
    cancelSeries();
  };
}
