import type { MatStore, ScanStatus } from '@/lib/mat/mat-state';
import type { MatAdvertisement, MatTransport } from '@/lib/mat/transport';
import type { Unsubscribe } from '@/lib/services';

export const SCAN_DURATION_MS = 12_000;
/** Android refuses the sixth scan start within 30 s. The extra second covers clock skew. */
const MAX_STARTS_PER_WINDOW = 5;
const START_WINDOW_MS = 31_000;
/** A mat advertises many times a second, which is too often to render. */
const PUBLISH_INTERVAL_MS = 500;

export type MatScanner = {
  /** Does nothing during a scan. A throttled scan shows as scanning and starts when allowed. */
  start(): void;
  stop(): void;
};

/** An advertisement and its scan response carry different fields, so null replaces nothing. */
function mergeAdvertisement(
  known: MatAdvertisement | undefined,
  received: MatAdvertisement,
): MatAdvertisement {
  return {
    id: received.id,
    name: received.name ?? known?.name ?? null,
    rssiDbm: received.rssiDbm ?? known?.rssiDbm ?? null,
    batteryPct: received.batteryPct ?? known?.batteryPct ?? null,
  };
}

export function createMatScanner(transport: MatTransport, store: MatStore): MatScanner {
  let startTimesMs: number[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopTransportScan: Unsubscribe | null = null;

  function endScan(scanStatus: ScanStatus): void {
    clearTimeout(timer);
    stopTransportScan?.();
    stopTransportScan = null;
    store.setState({ scanStatus });
  }

  function runScan(): void {
    // The previous results stay listed until this scan ends without seeing them.
    const matsById = new Map(store.getState().nearbyMats.map((mat) => [mat.id, mat]));
    const seenIds = new Set<string>();
    let lastPublishTimeMs = 0;

    startTimesMs = [...startTimesMs, Date.now()].slice(-MAX_STARTS_PER_WINDOW);
    timer = setTimeout(() => {
      store.setState({ nearbyMats: [...matsById.values()].filter(({ id }) => seenIds.has(id)) });
      endScan('finished');
    }, SCAN_DURATION_MS);

    stopTransportScan = transport.startScan({
      onAdvertisement(advertisement) {
        const { id } = advertisement;
        const isDue = !seenIds.has(id) || Date.now() - lastPublishTimeMs >= PUBLISH_INTERVAL_MS;
        seenIds.add(id);
        matsById.set(id, mergeAdvertisement(matsById.get(id), advertisement));
        if (!isDue) return;
        lastPublishTimeMs = Date.now();
        store.setState({ nearbyMats: [...matsById.values()] });
      },
      onFailure(failure) {
        store.setState({ nearbyMats: [] });
        endScan(failure);
      },
    });
  }

  function getThrottleDelayMs(): number {
    const oldestStartTimeMs = startTimesMs.at(-MAX_STARTS_PER_WINDOW);
    return oldestStartTimeMs === undefined ? 0 : oldestStartTimeMs + START_WINDOW_MS - Date.now();
  }

  return {
    start() {
      if (store.getState().scanStatus === 'scanning') return;
      store.setState({ scanStatus: 'scanning' });

      const delayMs = getThrottleDelayMs();
      if (delayMs > 0) timer = setTimeout(runScan, delayMs);
      else runScan();
    },
    stop: () => endScan('idle'),
  };
}
