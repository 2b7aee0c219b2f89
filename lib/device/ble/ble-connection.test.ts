import { connectMat, flushPromises, startBleConnection } from '@/dev/testing/ble-connection';
import type { FakeBle } from '@/dev/testing/fake-ble-module';

import { BleErrorCode, State } from 'react-native-ble-plx';

import { MAT_UUIDS } from '@/constants/mat';
import { advanceDetector, INITIAL_DETECTOR_STATE, type Jump } from '@/lib/mat/jump-detector';
import type { MatConnection } from '@/lib/mat/mat-connection';

let ble: FakeBle;
let connection: MatConnection;
let stop: () => Promise<void>;

beforeEach(() => {
  ({ ble, connection, stop } = startBleConnection());
});

afterEach(() => stop());

function collectJumps(): Jump[] {
  const jumps: Jump[] = [];
  let detectorState = INITIAL_DETECTOR_STATE;
  connection.subscribeToEvents((signal) => {
    const { state, jump } =
      signal.type === 'reset'
        ? { state: INITIAL_DETECTOR_STATE, jump: null }
        : advanceDetector(detectorState, signal);
    detectorState = state;
    if (jump) jumps.push(jump);
  });
  return jumps;
}

describe('notifications', () => {
  it('decodes base64 packets and skips an empty value', async () => {
    const jumps = collectJumps();
    await connectMat(connection);

    for (const value of ['AQAAAAA=', null, 'AqAPAAA=']) {
      ble.notify(MAT_UUIDS.eventCharacteristic, value);
    }

    expect(jumps).toMatchObject([{ flightMs: 500 }]);
  });

  it('records one jump from repeated packets after five reconnections', async () => {
    const jumps = collectJumps();
    await connectMat(connection);
    for (let index = 0; index < 5; index += 1) {
      ble.emitDisconnection();
      await connection.reconnect();
    }

    ble.sendEvent('takeoff', 0);
    ble.sendEvent('takeoff', 0);
    ble.sendEvent('landing', 4000);
    ble.sendEvent('landing', 4000);

    expect(jumps).toHaveLength(1);
    expect(ble.getEventMonitorCount()).toBe(1);
  });

  it('ignores values that arrive after the monitor was removed', async () => {
    const jumps = collectJumps();
    await connectMat(connection);

    connection.disconnect();
    ble.sendEvent('takeoff', 0);
    ble.sendEvent('landing', 4000);

    expect(jumps).toEqual([]);
  });

  it('measures no contact across a restart of the mat', async () => {
    const jumps = collectJumps();
    await connectMat(connection);

    ble.sendEvent('landing', 4_000_000);
    ble.sendEvent('takeoff', 100);
    ble.sendEvent('landing', 4100);

    expect(jumps).toMatchObject([{ flightMs: 500, contactMs: null, q: null }]);
  });

  it('measures a flight across a counter overflow', async () => {
    const jumps = collectJumps();
    await connectMat(connection);

    ble.sendEvent('takeoff', 4_294_965_296);
    ble.sendEvent('landing', 2000);

    expect(jumps).toMatchObject([{ flightMs: 500 }]);
  });
});

describe('connection loss', () => {
  const emitters = {
    error201: () => ble.emitMonitorError(BleErrorCode.DeviceDisconnected),
    error2: () => ble.emitMonitorError(BleErrorCode.OperationCancelled),
    disconnection: () => ble.emitDisconnection(),
    poweredOff: () => ble.setState(State.PoweredOff),
  };

  it.each<{ signals: (keyof typeof emitters)[] }>([
    { signals: ['error201', 'error2', 'disconnection'] },
    { signals: ['error201', 'disconnection', 'error2'] },
    { signals: ['error2', 'error201', 'disconnection'] },
    { signals: ['error2', 'disconnection', 'error201'] },
    { signals: ['disconnection', 'error201', 'error2'] },
    { signals: ['disconnection', 'error2', 'error201'] },
    { signals: ['error201'] },
    { signals: ['poweredOff'] },
  ])('is reported once after $signals', async ({ signals }) => {
    await connectMat(connection);
    const listener = jest.fn();
    connection.subscribeToEvents(listener);

    signals.forEach((signal) => emitters[signal]());
    await flushPromises();

    expect(connection.store.getState().status).toBe('lost');
    expect(listener.mock.calls).toEqual([[{ type: 'reset' }]]);
  });

  it.each(['error201', 'poweredOff'] as const)('is ended by Reconnect after %s', async (signal) => {
    await connectMat(connection);
    emitters[signal]();
    ble.setState(State.PoweredOn);

    expect(await connection.reconnect()).toBe('connected');
  });

  it('drops the jump in flight', async () => {
    const jumps = collectJumps();
    await connectMat(connection);
    ble.sendEvent('takeoff', 0);

    ble.emitDisconnection();
    await connection.reconnect();
    ble.sendEvent('landing', 4000);

    expect(jumps).toEqual([]);
  });

  it('is noticed on return to the foreground when no event reported it', async () => {
    await connectMat(connection);
    await connection.setAppActive(false);
    ble.device.isConnected = false;

    await connection.setAppActive(true);

    expect(connection.store.getState().status).toBe('lost');
  });
});
