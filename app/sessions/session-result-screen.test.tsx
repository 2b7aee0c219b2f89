import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { pressButton, fillField, selectOption } from '@/dev/testing/screen-steps';
import { buildJump, buildSmartJumps, FULL_SESSION_HEIGHTS } from '@/dev/testing/smart-trials';
import { storeAthlete, storeSession } from '@/dev/testing/test-database';
import { listConflictDetails } from '@/lib/database/conflicts';
import { updateSessionNotes } from '@/lib/database/session-corrections';
import { getSessionDetail } from '@/lib/database/sessions';
import type { Athlete } from '@/lib/records';

const CMJ_TRIALS = buildSmartJumps({ CMJ: [38, 40, 42] });

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

async function openResult(
  sessionFields: Parameters<typeof storeSession>[2] = {},
  athleteFields: Partial<Athlete> = {},
) {
  const athlete = await storeAthlete(device.database, athleteFields);
  const session = await storeSession(device.database, athlete, {
    trials: CMJ_TRIALS,
    ...sessionFields,
  });
  await renderApp(device, { route: ['SessionResult', { sessionId: session.id }] });
  await screen.findByText('Valid trials');
  return session;
}

function buildHops(heightsCm: number[], setIndex = 0) {
  return heightsCm.map((heightCm) => ({
    gesture: 'RJ' as const,
    setIndex,
    contactMs: 200,
    ...buildJump(heightCm),
  }));
}

describe('statistics', () => {
  it('shows the mean, best and CV of each gesture', async () => {
    await openResult();

    expect(screen.getByLabelText('CMJ: Mean cm 40.0, Best cm 42.0, CV % 5.0')).toBeVisible();
  });

  it('shows an invalid trial and leaves it out of the mean', async () => {
    await openResult({ trials: [{ flightMs: 500 }, { flightMs: 50 }] });

    expect(await screen.findByText('Invalid')).toBeVisible();
    expect(screen.getByLabelText(/^CMJ: Mean cm 30.7/)).toBeVisible();
  });

  it('marks an implausible jump', async () => {
    await openResult({ trials: buildSmartJumps({ CMJ: [30, 31, 60] }) });

    expect(screen.getByText('1 jump to check')).toBeVisible();
    expect(await screen.findByText('Check this jump')).toBeVisible();
  });

  it('shows the RSI of drop jumps', async () => {
    await openResult({ trials: [{ gesture: 'DJ', contactMs: 200, ...buildJump(30) }] });

    expect(screen.getByLabelText('RSI: Mean 1.50, Best 1.50, CV % –')).toBeVisible();
  });

  it('shows the height change of a series', async () => {
    await openResult({ trials: buildHops([40, 40, 38, 38, 36, 36]) });

    expect(screen.getByText('−10.0 %')).toBeVisible();
  });

  it('says per set when fewer than five contacts were fast', async () => {
    await openResult({ trials: [...buildHops([30, 30], 0), ...buildHops([30, 30, 30], 1)] });

    expect(screen.getByText('Only 2 jumps had contact under 250 ms')).toBeVisible();
    expect(screen.getByText('Only 3 jumps had contact under 250 ms')).toBeVisible();
  });
});

it('renders only the visible rows of 300 trials', async () => {
  await openResult({ trials: buildHops(Array.from({ length: 300 }, () => 30)) });

  expect((await screen.findAllByLabelText(/^Jump \d+:/)).length).toBeLessThan(50);
});

describe('corrections', () => {
  it('updates the statistics when a trial is discarded', async () => {
    await openResult();

    await pressButton('Delete jump 3');

    expect(await screen.findByLabelText(/^CMJ: Mean cm 39.0, Best cm 40.0/)).toBeVisible();
  });

  it('counts a rebound on request', async () => {
    const rebound = { ...buildJump(20), discarded: true, discardReason: 'rebound' } as const;
    await openResult({ trials: [buildJump(30), rebound] });

    await pressButton(/Count/);

    expect(await screen.findByLabelText(/^CMJ: Mean cm 25.0/)).toBeVisible();
  });

  it('recomputes energy from a corrected body mass', async () => {
    await openResult({ trials: [{ flightMs: 400 }] });

    await pressButton('Correct body mass');
    await fillField('Body mass', '72,5');
    await pressButton('Save body mass');

    expect(await screen.findByText('72.5 kg')).toBeVisible();
    expect(screen.getAllByText('139.5')[0]).toBeVisible();
  });

  it('rejects a body mass outside the limits', async () => {
    await openResult();

    await pressButton('Correct body mass');
    await fillField('Body mass', '10');
    await pressButton('Save body mass');

    expect(await screen.findByText('Mass must be 20–250 kg')).toBeVisible();
  });

  it('shows the session under the athlete that it was moved to', async () => {
    await storeAthlete(device.database, { name: 'Alba Ferrer' });
    await openResult();

    await pressButton('Move to another athlete');
    await selectOption('Alba Ferrer');
    await pressButton('Move session');

    expect(await screen.findByText(/^Alba Ferrer · /)).toBeVisible();
  });

  it('does not offer a shared athlete as the target of a move', async () => {
    await storeAthlete(device.database, { name: 'Lucas Brandt', ownerId: 'colleague' });
    await openResult();

    await pressButton('Move to another athlete');

    expect(await screen.findByText(/You have no other athlete yet/)).toBeVisible();
  });
});

describe('notes', () => {
  it('shows the notes after saving them', async () => {
    await openResult();

    await pressButton('Edit notes');
    await fillField('Notes', ' Indoor court ');
    await pressButton('Save notes');

    expect(await screen.findByText('Indoor court')).toBeVisible();
  });

  it('keeps notes that changed while the editor was open as a conflict', async () => {
    const { id } = await openResult();
    await pressButton('Edit notes');
    await device.database.write((transaction) => updateSessionNotes(transaction, id, 'Sore knee'));

    await fillField('Notes', 'Indoor court');
    await pressButton('Save notes');

    await screen.findByText('Indoor court');
    expect(await device.database.read((reader) => listConflictDetails(reader, 10))).toMatchObject([
      { losingVersion: { notes: 'Sore knee' }, currentVersion: { notes: 'Indoor court' } },
    ]);
  });

  it('leaves notes that changed while the editor was open if nothing was typed', async () => {
    const { id } = await openResult();
    await pressButton('Edit notes');
    await device.database.write((transaction) => updateSessionNotes(transaction, id, 'Sore knee'));

    await pressButton('Save notes');

    expect(await screen.findByText('Sore knee')).toBeVisible();
  });

  it('asks before dropping typed notes', async () => {
    await openResult();

    await pressButton('Edit notes');
    await fillField('Notes', 'Indoor court');
    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
});

describe('a session in progress on another device', () => {
  it('warns before finishing that it may still be recording', async () => {
    await openResult({ status: 'in_progress' });

    await pressButton('Finish');

    expect(await screen.findByText(/may still be recording on another device/)).toBeVisible();
  });

  it('gets its report once it is finished', async () => {
    await openResult({ protocol: 'smart', status: 'in_progress' });

    await pressButton('Finish');
    await pressButton('Finish session');

    expect(await screen.findByRole('button', { name: 'Open report' })).toBeVisible();
  });

  it('cannot be finished before a trial has arrived', async () => {
    await openResult({ status: 'in_progress', trials: [] });

    expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
  });

  it('cannot be finished by a colleague', async () => {
    await openResult({ status: 'in_progress' }, { ownerId: 'colleague' });

    expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
  });
});

describe('deleting', () => {
  it('names what is deleted', async () => {
    await openResult({ protocol: 'smart' });

    await pressButton('Delete');

    expect(await screen.findByText(/3 trials and the report of Nora Vidal/)).toBeVisible();
  });

  it('deletes the session and leaves the screen after confirmation', async () => {
    const session = await openResult();

    await pressButton('Delete');
    await pressButton('Delete session');

    await waitFor(() => expect(screen.queryByText('Session result')).not.toBeOnTheScreen());
    expect(await device.database.read((reader) => getSessionDetail(reader, session.id))).toBeNull();
  });
});

it('opens the report of a Smart session', async () => {
  await openResult({ protocol: 'smart', trials: buildSmartJumps(FULL_SESSION_HEIGHTS) });

  await pressButton('Open report');

  expect(await screen.findByText('86.5 %')).toBeVisible();
});

it.each([
  ['abandoned', 'Abandoned'],
  ['in_progress', 'In progress'],
] as const)('labels a session that is %s and offers no report', async (status, label) => {
  await openResult({ protocol: 'smart', status });

  expect(screen.getByText(label)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Open report' })).toBeNull();
});

it('offers no change to the session of a shared athlete', async () => {
  await openResult({ notes: 'Indoor court' }, { ownerId: 'colleague' });

  expect(screen.getByText(/Shared · read-only/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Delete|Discard|Edit|Correct|Move/ })).toBeNull();
});
