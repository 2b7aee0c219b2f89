import { act, screen } from '@testing-library/react-native';

import type { SimulatedMat } from '@/dev/mat/simulated-mat';
import { installFakeTimers } from '@/dev/testing/clock';
import { createTestDevice, renderApp } from '@/dev/testing/render-app';
import { pressButton } from '@/dev/testing/screen-steps';
import { SCAN_DURATION_MS } from '@/lib/mat/mat-scanner';

const CONNECT_BUTTON = { name: /^Connect to Simulated mat/ };

type OpenOptions = { isMatConnected?: boolean; arrange?: (mat: SimulatedMat) => void };

async function openMatTab({ isMatConnected, arrange }: OpenOptions = {}) {
  const device = await createTestDevice();
  const { matTransport: mat, systemSettings } = device.services;
  arrange?.(mat);
  await renderApp(device, { route: ['Tabs', { screen: 'Mat' }], isMatConnected });
  if (isMatConnected) await screen.findByText('Connected');
  return { mat, systemSettings };
}

afterEach(() => jest.useRealTimers());

describe('finding a mat', () => {
  it('lists each mat with its signal and battery', async () => {
    await openMatTab({ arrange: (mat) => mat.setOtherMatsNearby(true) });

    const name = 'Connect to Simulated 0B3E, Weak signal, battery 12 % · Low';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    expect(screen.getByText('Bluetooth on · 3 mats found')).toBeOnTheScreen();
  });

  it('says that no mat was found once the scan has ended', async () => {
    const { mat } = await openMatTab({ arrange: (mat) => mat.setLocationOn(false) });
    mat.setInRange(false);
    mat.setLocationOn(true);
    installFakeTimers();

    await pressButton('Scan again');
    await act(() => jest.advanceTimersByTimeAsync(SCAN_DURATION_MS));

    expect(screen.getByRole('heading', { name: 'No mat found' })).toBeOnTheScreen();
  });

  it('connects to the mat that is tapped', async () => {
    await openMatTab();

    await pressButton(CONNECT_BUTTON.name);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('shows the attempt in the row of the mat', async () => {
    await openMatTab({ arrange: (mat) => mat.setConnectStalled(true) });

    await pressButton(CONNECT_BUTTON.name);

    expect(screen.getByRole('button', { name: /^Connecting to/, busy: true })).toBeOnTheScreen();
  });

  it('says when the attempt fails', async () => {
    const { mat } = await openMatTab();
    await screen.findByRole('button', CONNECT_BUTTON);
    mat.setInRange(false);

    await pressButton(CONNECT_BUTTON.name);

    expect(await screen.findByText(/^Could not connect to Simulated mat/)).toBeOnTheScreen();
  });
});

describe('a connected mat', () => {
  it.each([
    ['stepOn', 'On mat'],
    ['stepOff', 'Off mat'],
  ] as const)('shows %s as "%s"', async (control, expected) => {
    const { mat } = await openMatTab({ isMatConnected: true });
    installFakeTimers();

    act(() => mat[control]());

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('warns of a low battery', async () => {
    const { mat } = await openMatTab({ isMatConnected: true });

    act(() => mat.setBatteryPct(12));

    expect(screen.getByText('Low battery')).toBeOnTheScreen();
  });

  it('returns to the list after Disconnect', async () => {
    await openMatTab({ isMatConnected: true });

    await pressButton('Disconnect');

    expect(await screen.findByRole('button', CONNECT_BUTTON)).toBeOnTheScreen();
  });

  it('reconnects after a loss', async () => {
    const { mat } = await openMatTab({ isMatConnected: true });
    act(() => mat.dropConnection());

    await pressButton('Reconnect');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('says what to check when Reconnect fails', async () => {
    const { mat } = await openMatTab({ isMatConnected: true });
    act(() => mat.setInRange(false));

    await pressButton('Reconnect');

    expect(screen.getByText(/The mat did not answer/)).toBeOnTheScreen();
  });
});

describe('without Bluetooth', () => {
  it.each([
    ['denied', 'openAppSettings'],
    ['off', 'openBluetoothSettings'],
  ] as const)('leads from %s to %s', async (status, method) => {
    const { systemSettings } = await openMatTab({ arrange: (mat) => mat.setBluetooth(status) });

    await pressButton('Open device settings');

    expect(systemSettings[method]).toHaveBeenCalledTimes(1);
  });

  it('leads to the location settings when Location is off', async () => {
    const { systemSettings } = await openMatTab({ arrange: (mat) => mat.setLocationOn(false) });

    await pressButton('Open device settings');

    expect(systemSettings.openLocationSettings).toHaveBeenCalledTimes(1);
  });

  it('offers no settings on an unsupported device', async () => {
    await openMatTab({ arrange: (mat) => mat.setBluetooth('unsupported') });

    expect(await screen.findByText('This device cannot reach a mat')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open device settings' })).toBeNull();
  });

  it('scans by itself once Bluetooth is on', async () => {
    const { mat } = await openMatTab({ arrange: (mat) => mat.setBluetooth('off') });

    await act(async () => mat.setBluetooth('ready'));

    expect(await screen.findByRole('button', CONNECT_BUTTON)).toBeOnTheScreen();
  });
});

describe('opened above another screen', () => {
  it('returns once a mat is connected', async () => {
    const { navigation } = await renderApp(await createTestDevice(), {
      route: ['MatConnection', undefined],
    });

    await pressButton(CONNECT_BUTTON.name);

    expect(navigation.getCurrentRoute()?.name).toBe('Athletes');
  });
});
