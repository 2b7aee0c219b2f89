import type { MatEvents } from '@/lib/mat/mat-events';
import type { MatIdentity, MatStore } from '@/lib/mat/mat-state';
import { upsertRememberedMat } from '@/lib/mat/remembered-mats';
import type { MatTransport } from '@/lib/mat/transport';

/** `cancelled`: a later `open` or `close` replaced the attempt. */
export type ConnectResult = 'connected' | 'failed' | 'cancelled';

export type MatLink = {
  /** Sets the status on success and on a later loss. The caller decides what a failure shows. */
  open(mat: MatIdentity): Promise<ConnectResult>;
  close(): void;
};

export function createMatLink(
  transport: MatTransport,
  store: MatStore,
  events: MatEvents,
): MatLink {
  let generation = 0;

  function rememberMat(mat: MatIdentity): void {
    const { rememberedMats, batteryPct } = store.getState();
    const entry = { ...mat, batteryPct, lastSeen: new Date().toISOString() };
    store.setState({
      rememberedMats: upsertRememberedMat(rememberedMats, entry),
      lastMatId: mat.id,
    });
  }

  function clearReadings(): void {
    events.reset();
    store.setState({ batteryPct: null, isOnMat: null, contactEdges: [] });
  }

  async function open(mat: MatIdentity): Promise<ConnectResult> {
    generation += 1;
    const attemptGeneration = generation;
    clearReadings();

    try {
      await transport.connect(mat.id, {
        onPacket: events.handlePacket,
        onBattery(batteryPct) {
          store.setState({ batteryPct });
          rememberMat(mat);
        },
        onLost() {
          clearReadings();
          store.setState({ status: 'lost', mat });
        },
      });
    } catch {
      // Every cause (out of range, switched off, in use by another phone) has the same remedy.
      return attemptGeneration === generation ? 'failed' : 'cancelled';
    }
    if (attemptGeneration !== generation) return 'cancelled';

    rememberMat(mat);
    store.setState({ status: 'connected', mat, isReconnecting: false });
    return 'connected';
  }

  function close(): void {
    generation += 1;
    transport.disconnect();
    clearReadings();
    store.setState({ status: 'disconnected', mat: null, isReconnecting: false });
  }

  return { open, close };
}
