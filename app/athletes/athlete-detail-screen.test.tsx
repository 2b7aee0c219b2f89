import { fireEvent, screen } from '@testing-library/react-native';

import { emitAppState } from '@/dev/testing/app-state';
import { createTestDevice, renderApp, TEST_LOGIN, type TestDevice } from '@/dev/testing/render-app';
import { pressButton, toggleCheckbox } from '@/dev/testing/screen-steps';
import { buildJump, buildSmartJumps, FULL_SESSION_HEIGHTS } from '@/dev/testing/smart-trials';
import { storeAthlete, storeSession } from '@/dev/testing/test-database';
import { setWindowSize } from '@/dev/testing/window-size';
import { regenerateReport } from '@/lib/database/reports';
import type { Athlete } from '@/lib/records';

const CHART_WIDTH = 300;

let device: TestDevice;
let athlete: Athlete;

beforeEach(async () => {
  await setWindowSize('phone');
  device = await createTestDevice();
  athlete = await storeAthlete(device.database, {
    sex: 'F',
    heightCm: 178,
    notes: 'Outside hitter',
  });
});

async function openDetail({ id } = athlete) {
  await renderApp(device, { route: ['AthleteDetail', { athleteId: id }] });
}

/** One session a day. */
async function storeCmjResults(heightsCm: number[]) {
  for (const [index, heightCm] of heightsCm.entries()) {
    await storeSession(device.database, athlete, {
      startedAt: new Date(2026, 0, index + 1, 9).toISOString(),
      trials: [buildJump(heightCm)],
    });
  }
}

async function storeSmartSession() {
  const session = await storeSession(device.database, athlete, {
    protocol: 'smart',
    trials: buildSmartJumps(FULL_SESSION_HEIGHTS),
  });
  await device.database.write((transaction) => regenerateReport(transaction, session.id));
}

function findChart(title: string) {
  return screen.findByRole('img', { name: new RegExp(`^${title} chart`) });
}

async function touchCmjChart(locationX: number) {
  const chart = await findChart('CMJ height');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX, locationY: 50 } });
}

it('shows the profile and the notes', async () => {
  await openDetail();

  expect(await screen.findByText('Female · 70 kg · 178 cm')).toBeOnTheScreen();
  expect(screen.getByText('Outside hitter')).toBeOnTheScreen();
});

it('offers a first session to an athlete without any', async () => {
  await openDetail();

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New session' })).toBeOnTheScreen();
});

it('shows the latest Smart report on a tablet', async () => {
  await setWindowSize('tabletLandscape');
  await storeSmartSession();

  await openDetail();

  expect(await screen.findByText('Latest Smart report')).toBeOnTheScreen();
  expect(screen.getByText('86.5 %')).toBeOnTheScreen();
});

describe('the history', () => {
  it('opens a session from its key result', async () => {
    await storeSmartSession();
    await openDetail();

    await pressButton(/^Smart session, .*, CMJ 34.4 cm$/);

    expect(await screen.findByRole('heading', { name: 'Session result' })).toBeOnTheScreen();
  });

  it.each([
    ['in_progress', 'In progress'],
    ['abandoned', 'Abandoned'],
  ] as const)('marks a session that is %s', async (status, label) => {
    await storeSession(device.database, athlete, { status, trials: [{}] });

    await openDetail();

    expect(await screen.findByRole('button', { name: /^Manual session/ })).toHaveTextContent(
      new RegExp(label),
    );
  });
});

describe('the charts', () => {
  it('have no baseline with three earlier results', async () => {
    await storeCmjResults([30, 30, 30, 33]);

    await openDetail();

    expect(await findChart('CMJ height')).toHaveAccessibleName(
      /latest 33.0 cm on .*, no baseline yet$/,
    );
  });

  it('compare the latest result with the normal range of the earlier ones', async () => {
    await storeCmjResults([30, 30, 30, 30, 33]);

    await openDetail();

    expect(await findChart('CMJ height')).toHaveAccessibleName(/above normal$/);
    expect(screen.getByText('Normal range 28.5–31.5 cm')).toBeOnTheScreen();
    expect(screen.getByText('+10.0 % vs baseline')).toBeOnTheScreen();
  });

  it('explain a missing Q index', async () => {
    await storeCmjResults([30]);

    await openDetail();

    expect(await screen.findByText(/^No Q index yet/)).toBeOnTheScreen();
  });

  it('name the label of the Q index', async () => {
    await storeSession(device.database, athlete, {
      trials: [{ gesture: 'RJ', contactMs: 250, q: 2 }],
    });

    await openDetail();

    expect(await findChart('Q index, Repeated jumps')).toHaveAccessibleName(/latest 2.00/);
  });

  it.each([
    ['SJ height', '30.5 cm'],
    ['Abalakov height', '39.8 cm'],
    ['Left and right leg', 'Left 17.6 cm · Right 15.3 cm'],
    ['Symmetry', '86.5 %'],
  ])('include %s on request', async (title, expectedValue) => {
    await storeSmartSession();
    await openDetail();

    await toggleCheckbox(title);

    expect(await findChart(title)).toHaveAccessibleName(new RegExp(`latest ${expectedValue}`));
  });

  it('show the value of a touched point', async () => {
    await storeCmjResults([30, 31, 32]);
    await openDetail();

    await touchCmjChart(0);

    expect(screen.getByRole('button', { name: /Open session/ })).toHaveTextContent(
      /^30.0 cm1 Jan 2026, 9:00/,
    );
  });

  it('step from the touched point to the previous one', async () => {
    await storeCmjResults([30, 31, 32]);
    await openDetail();
    await touchCmjChart(CHART_WIDTH);

    await pressButton('Previous result');

    expect(screen.getByRole('button', { name: /Open session/ })).toHaveTextContent(/^31.0 cm/);
  });

  it('open the session of a touched point', async () => {
    await storeCmjResults([30, 31, 32]);
    await openDetail();
    await touchCmjChart(0);

    await pressButton(/Open session/);

    expect(await screen.findByText('Nora Vidal · 1 Jan 2026, 9:00')).toBeOnTheScreen();
  });
});

describe('a shared athlete', () => {
  const COLLEAGUE = {
    id: 'colleague',
    email: 'marco@example.com',
    displayName: 'Marco Lindt',
    emailVerified: true,
    createdAt: '2027-01-01T00:00:00.000Z',
  };

  async function openSharedAthlete() {
    const record = await storeAthlete(device.database, {
      name: 'Lucas Brandt',
      ownerId: COLLEAGUE.id,
      ownerName: COLLEAGUE.displayName,
    });
    await openDetail(record);
    await screen.findByText('Shared by Marco Lindt');
    return record;
  }

  it('has no action that changes it', async () => {
    await openSharedAthlete();

    expect(
      screen.queryByRole('button', { name: /Edit athlete|Share with colleague|New session/ }),
    ).toBeNull();
  });

  it('closes with a notice when the share is revoked', async () => {
    const { id: athleteId } = await openSharedAthlete();
    const { records } = device.server;
    const share = records.createShare(COLLEAGUE, { athleteId, colleagueEmail: TEST_LOGIN.email });

    records.revokeShare(COLLEAGUE, share!.id);
    await emitAppState('active');

    expect(await screen.findByText('Lucas Brandt is no longer shared with you')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Athletes' })).toBeOnTheScreen();
  });
});
