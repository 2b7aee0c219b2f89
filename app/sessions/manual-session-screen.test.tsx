import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createRecordingDevice,
  openSession,
  renderSession,
  sendJumps,
} from '@/dev/testing/recording';
import { setWritesRefused } from '@/dev/testing/refuse-writes';
import { fillField, pressButton, selectOption } from '@/dev/testing/screen-steps';
import { storeSession } from '@/dev/testing/test-database';

describe('a landing', () => {
  it('adds a row with every measure', async () => {
    const device = await openSession('manual');

    await sendJumps(device, { flightMs: 500 }, { flightMs: 400, contactMs: 250 });

    expect(
      screen.getByLabelText(
        'Jump 2: 19.6 cm, flight 400 ms, energy 134.7 J, contact 250 ms, Q 1.60',
      ),
    ).toBeOnTheScreen();
  });

  it('plays the haptic', async () => {
    const device = await openSession('manual');

    await sendJumps(device, { flightMs: 500 });

    expect(device.services.haptics.play).toHaveBeenLastCalledWith('landing');
  });

  it('is announced to screen readers', async () => {
    const device = await openSession('manual');

    await sendJumps(device, { flightMs: 500 });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('30.7 cm');
  });

  it('is spoken only while the voice is on', async () => {
    const device = await openSession('manual');
    await sendJumps(device, { flightMs: 500 });

    await pressButton('Turn voice on');
    await sendJumps(device, { flightMs: 400 });

    expect(device.services.speech.speak.mock.calls).toEqual([['19.6']]);
  });

  it('leaves the readout on the last valid jump when it is invalid', async () => {
    const device = await openSession('manual');

    await sendJumps(device, { flightMs: 500 }, { flightMs: 50 });

    expect(screen.getByText('Jump 1 · Height')).toBeOnTheScreen();
    expect(screen.getByText('50 ms flight, not counted')).toBeOnTheScreen();
  });

  it('is marked as a personal best', async () => {
    const device = await createRecordingDevice('manual');
    await storeSession(device.database, device.athlete, { trials: [{ flightMs: 500 }] });
    await renderSession(device);
    await selectOption('CMJ');

    await sendJumps(device, { flightMs: 510 });

    expect(screen.getByText('Personal best')).toBeOnTheScreen();
  });

  it('is not recorded during a pause', async () => {
    const device = await openSession('manual');

    await pressButton('Pause');
    await sendJumps(device, { flightMs: 500 });

    expect((await device.readSession())?.trials).toEqual([]);
  });

  it('is not recorded while another screen covers the session', async () => {
    const device = await openSession('manual');

    await act(async () => device.navigation.navigate('MatConnection'));
    await sendJumps(device, { flightMs: 500 });

    expect((await device.readSession())?.trials).toEqual([]);
  });
});

describe('gestures', () => {
  it('records under a typed label in a new set', async () => {
    const device = await openSession('manual');
    await selectOption('SJ');
    await sendJumps(device, { flightMs: 500 });

    await pressButton('New gesture');
    await fillField('Gesture', 'Spike approach');
    await pressButton('Start set');
    await screen.findByRole('button', { name: 'Edit gesture, Spike approach' });
    await sendJumps(device, { flightMs: 500 });

    expect((await device.readSession())?.trials).toMatchObject([
      { gesture: 'SJ', label: null, setIndex: 0 },
      { gesture: 'custom', label: 'Spike approach', setIndex: 1 },
    ]);
  });

  it('renames the recorded jumps to a drop jump with its box height', async () => {
    const device = await openSession('manual');
    await sendJumps(device, { flightMs: 500 });

    await pressButton(/^Edit gesture/);
    await selectOption('Drop jump');
    await fillField('Box height', '30');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Edit gesture, Drop jump 30 cm' });

    expect((await device.readSession())?.trials).toMatchObject([{ gesture: 'DJ' }]);
  });

  it('shows RSI for a reactive gesture', async () => {
    const device = await openSession('manual');
    await selectOption('Repeated jumps');

    await sendJumps(device, { flightMs: 500 }, { flightMs: 500, contactMs: 200 });

    expect(screen.getByText('1.53')).toBeOnTheScreen();
  });
});

it('restores a deleted jump with Undo', async () => {
  const device = await openSession('manual');
  await sendJumps(device, { flightMs: 500 });
  await pressButton('Delete jump 1');
  await screen.findByText('Discarded');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Delete jump 1' })).toBeOnTheScreen();
});

it('stops offering Undo once the screen is left', async () => {
  const device = await openSession('manual');
  await sendJumps(device, { flightMs: 500 });
  await pressButton('Delete jump 1');
  await screen.findByText('Jump deleted');

  await pressButton('End session');
  await screen.findByRole('heading', { name: 'Session result' });

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('shows a refused write and saves it on Retry', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const device = await openSession('manual');
  await setWritesRefused(device.database, true);
  await sendJumps(device, { flightMs: 500 });
  await screen.findByText('1 jump not saved');

  await setWritesRefused(device.database, false);
  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText('1 jump not saved')).not.toBeOnTheScreen());
  expect((await device.readSession())?.trials).toHaveLength(1);
  warn.mockRestore();
});

it('records the mat of a session that started without one', async () => {
  const device = await openSession('manual');

  expect((await device.readSession())?.session.matId).toMatch(/simulated/i);
});

it('keeps the screen awake only while it is focused', async () => {
  const { navigation, services } = await openSession('manual');
  const deactivate = services.keepAwake.activate.mock.results[0]?.value;
  expect(deactivate).not.toHaveBeenCalled();

  await act(async () => navigation.navigate('MatConnection'));

  expect(deactivate).toHaveBeenCalled();
});

it('is blocked while Bluetooth is denied', async () => {
  const { services } = await openSession('manual');

  await act(async () => services.matTransport.setBluetooth('denied'));

  expect(await screen.findByText('Allow Bluetooth to measure')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New gesture' })).toBeNull();
});

describe('leaving', () => {
  it('opens the result after End session', async () => {
    const device = await openSession('manual');
    await sendJumps(device, { flightMs: 500 });

    await pressButton('End session');

    await waitFor(() => expect(device.navigation.getCurrentRoute()?.name).toBe('SessionResult'));
  });

  it('deletes a session without jumps', async () => {
    const device = await openSession('manual');

    await pressButton('Back');

    await waitFor(() => expect(device.navigation.getCurrentRoute()?.name).toBe('Athletes'));
    expect(await device.readSession()).toBeNull();
  });

  it.each([
    { choice: /^Continue later/, status: 'in_progress' },
    { choice: /^Abandon/, status: 'abandoned' },
    { choice: /^Finish now/, status: 'completed' },
  ])('asks on a back gesture, and $choice leaves it $status', async ({ choice, status }) => {
    const device = await openSession('manual');
    await sendJumps(device, { flightMs: 500 });

    await act(async () => device.navigation.goBack());
    await pressButton(choice);

    await waitFor(() =>
      expect(device.navigation.getCurrentRoute()?.name).not.toBe('ManualSession'),
    );
    expect((await device.readSession())?.session.status).toBe(status);
  });
});
