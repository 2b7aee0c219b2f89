import type { StoreApi } from 'zustand';

import { encodePacket } from '@/dev/mat/encode-packet';
import { createSimulatedAthlete, type SimulatedAthlete } from '@/dev/mat/simulated-athlete';
import { createSimulatedRadio, type RadioState } from '@/dev/mat/simulated-radio';
import type { BluetoothStatus, MatTransport } from '@/lib/mat/transport';

/** Arguments are serializable, so that Playwright can call the controls in the page. */
type RadioControls = {
  /** The mat stays in range, so the app reconnects by itself after a few seconds. */
  dropConnection(): void;
  /** Out of range, the connection drops and the mat can be neither found nor reconnected. */
  setInRange(isInRange: boolean): void;
  setBluetooth(bluetooth: BluetoothStatus): void;
  setLocationOn(isLocationOn: boolean): void;
  setBatteryPct(batteryPct: number): void;
  setOtherMatsNearby(hasOtherMats: boolean): void;
  /** Keeps connection attempts pending until it is set to false. */
  setConnectStalled(isConnectStalled: boolean): void;
};

export type SimulatedMat = MatTransport &
  SimulatedAthlete &
  RadioControls & { store: StoreApi<RadioState> };

export function createSimulatedMat(): SimulatedMat {
  const { transport, store, sendPacket, dropConnection } = createSimulatedRadio();

  return {
    ...transport,
    ...createSimulatedAthlete((event) => sendPacket(encodePacket(event))),
    store,
    dropConnection,
    setInRange: (isInRange) => store.setState({ isInRange }),
    setBluetooth: (bluetooth) => store.setState({ bluetooth }),
    setLocationOn: (isLocationOn) => store.setState({ isLocationOn }),
    setBatteryPct: (batteryPct) => store.setState({ batteryPct }),
    setOtherMatsNearby: (hasOtherMats) => store.setState({ hasOtherMats }),
    setConnectStalled: (isConnectStalled) => store.setState({ isConnectStalled }),
  };
}
