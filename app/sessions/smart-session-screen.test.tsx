import { act, screen, waitFor } from '@testing-library/react-native';

import { installFakeTimers } from '@/dev/testing/clock';
import { openSession, renderSession, sendJumps } from '@/dev/testing/recording';
import { pressButton } from '@/dev/testing/screen-steps';

const THREE_JUMPS = [{ heightCm: 30 }, { heightCm: 31 }, { heightCm: 32 }];

afterEach(() => jest.useRealTimers());

it('starts with the instructions of the squat jump', async () => {
  await openSession('smart');

  expect(screen.getByText('Step 1 of 5 · Trial 1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Hands on hips, squat to 90 degrees.')).toBeOnTheScreen();
});

it('plays the success haptic on the third trial', async () => {
  const device = await openSession('smart');

  await sendJumps(device, ...THREE_JUMPS);

  expect(device.services.haptics.play.mock.calls).toEqual([['landing'], ['landing'], ['success']]);
});

it('moves on with Next step', async () => {
  const device = await openSession('smart');
  await sendJumps(device, ...THREE_JUMPS);

  await pressButton('Next step');

  expect(await screen.findByText('Step 2 of 5 · Trial 1 of 3')).toBeOnTheScreen();
});

it('does not skip the next step on a double tap of Next step', async () => {
  const device = await openSession('smart');
  await sendJumps(device, ...THREE_JUMPS);
  installFakeTimers();

  await pressButton('Next step');

  expect(screen.getByRole('button', { name: 'Skip step' })).toBeDisabled();
});

it('opens the slot of the last trial again with Redo', async () => {
  const device = await openSession('smart');
  await sendJumps(device, ...THREE_JUMPS);

  await pressButton('Redo trial 3');

  expect(await screen.findByLabelText('Trial 3: Jump now')).toBeOnTheScreen();
});

it('discards a marked trial when its slot is pressed', async () => {
  const device = await openSession('smart');
  await sendJumps(device, { heightCm: 60 }, { heightCm: 30 }, { heightCm: 31 });

  await pressButton('Trial 1: 60.0 cm, Check this jump');

  expect(await screen.findByRole('button', { name: /^Trial 1: 30.0 cm/ })).toBeOnTheScreen();
});

it('counts a rebound with Count it', async () => {
  const device = await openSession('smart');
  await sendJumps(device, { heightCm: 30 }, { heightCm: 29, contactMs: 400 });

  await pressButton(/^Count it/);

  expect(await screen.findByRole('button', { name: /^Trial 2: 29.0 cm/ })).toBeOnTheScreen();
});

it('does not offer a fourth trial through Count it', async () => {
  const device = await openSession('smart');
  await sendJumps(device, { heightCm: 30 }, { heightCm: 3, contactMs: 400 });

  await sendJumps(device, { heightCm: 30 }, { heightCm: 30 });

  expect(screen.queryByRole('button', { name: /^Count it/ })).toBeNull();
});

it('marks a step without trials as skipped', async () => {
  await openSession('smart');

  await pressButton('Skip step');

  expect(await screen.findByRole('button', { name: 'Squat jump, skipped' })).toBeOnTheScreen();
});

it('returns to a skipped step with Undo', async () => {
  await openSession('smart');
  await pressButton('Skip step');
  await screen.findByText(/^Step 2 of 5/);

  await pressButton('Undo');

  expect(await screen.findByText(/^Step 1 of 5/)).toBeOnTheScreen();
});

it('asks before skipping the last step, then opens the report', async () => {
  const device = await openSession('smart');
  await sendJumps(device, { heightCm: 30 });
  await pressButton(/^Abalakov jump, 0 of 3/);
  await screen.findByText(/^Step 5 of 5/);

  await pressButton('Skip step');
  await pressButton('Finish');

  await waitFor(() => expect(device.navigation.getCurrentRoute()?.name).toBe('SmartReport'));
});

it('says what was kept when the mat is lost', async () => {
  const device = await openSession('smart');
  await sendJumps(device, { heightCm: 30 }, { heightCm: 31 });

  await act(async () => device.services.matTransport.setInRange(false));

  expect(screen.getByText(/^Your 2 trials are saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Trial 3: No mat')).toBeOnTheScreen();
});

it('resumes at the same step and trial after a restart', async () => {
  const device = await openSession('smart');
  await pressButton('Skip step');
  await screen.findByText(/^Step 2 of 5/);
  await sendJumps(device, { heightCm: 30 });

  screen.unmount();
  await renderSession(device);

  expect(screen.getByText('Step 2 of 5 · Trial 2 of 3')).toBeOnTheScreen();
});
