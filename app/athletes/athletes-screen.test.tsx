import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { startTestsAtNoon } from '@/dev/testing/clock';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { fillField, pressButton, pressElement, selectOption } from '@/dev/testing/screen-steps';
import { storeAthlete, storeSession } from '@/dev/testing/test-database';
import { setWindowSize } from '@/dev/testing/window-size';

let device: TestDevice;

startTestsAtNoon();

beforeEach(async () => {
  await setWindowSize('phone');
  device = await createTestDevice();
});

function findRow(name: string) {
  return screen.findByRole('button', { name: new RegExp(`^${name},`) });
}

function waitForNoRow(name: string) {
  return waitFor(() => expect(screen.queryByText(name)).not.toBeOnTheScreen());
}

it('invites a new account to add an athlete', async () => {
  await renderApp(device);

  expect(await screen.findByText('Add your first athlete')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add athlete' })).toBeOnTheScreen();
});

it('says that it checks the backup during the first sync', async () => {
  // The server never answers.
  device.services.server.httpAdapter = () => new Promise(() => {});

  await renderApp(device);

  expect(await screen.findByText('Checking your backup…')).toBeOnTheScreen();
});

it('shows the sport, last session, latest CMJ and ownership', async () => {
  const athlete = await storeAthlete(device.database, { sport: 'Volleyball' });
  await storeSession(device.database, athlete, {
    startedAt: new Date().toISOString(),
    trials: [{ heightCm: 34.4 }],
  });

  await renderApp(device);

  expect(await findRow('Nora Vidal')).toHaveAccessibleName(
    'Nora Vidal, Volleyball, Today, latest CMJ 34.4 cm, Owned',
  );
});

it('says how many athletes were tested today', async () => {
  await storeAthlete(device.database);
  await storeSession(device.database, await storeAthlete(device.database), {
    startedAt: new Date().toISOString(),
  });

  await renderApp(device);

  expect(await screen.findByText('1 of 2 tested today')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  for (let index = 10; index < 45; index += 1)
    await storeAthlete(device.database, { name: `Athlete ${index}` });
  await renderApp(device);
  const firstRow = await findRow('Athlete 10');

  fireEvent.scroll(firstRow, {
    nativeEvent: {
      contentOffset: { x: 0, y: 1200 },
      contentSize: { width: 400, height: 1800 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  expect(await screen.findByText('Athlete 40')).toBeOnTheScreen();
});

describe('with an owned and a shared athlete', () => {
  beforeEach(async () => {
    await storeAthlete(device.database, { name: 'Inés Núñez' });
    await storeAthlete(device.database, { name: 'Lucas Brandt', ownerId: 'colleague' });
    await renderApp(device);
    await findRow('Lucas Brandt');
  });

  it('filters by name as the assessor types', async () => {
    await fillField('Search athletes', 'NUNEZ');

    await waitForNoRow('Lucas Brandt');
    expect(await findRow('Inés Núñez')).toBeOnTheScreen();
  });

  it('clears a search that matches nobody', async () => {
    await fillField('Search athletes', 'Quentin');

    await pressButton('Clear search');

    expect(await findRow('Lucas Brandt')).toBeOnTheScreen();
  });

  it('filters by ownership', async () => {
    await selectOption('Shared 1');

    await waitForNoRow('Inés Núñez');
    expect(await findRow('Lucas Brandt')).toBeOnTheScreen();
  });

  it('opens an athlete', async () => {
    await pressElement(await findRow('Inés Núñez'));

    expect(await screen.findByRole('heading', { name: 'Inés Núñez' })).toBeOnTheScreen();
  });

  it('syncs on pull to refresh', async () => {
    device.server.requestLog.length = 0;

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    await waitFor(() => expect(device.server.requestLog).toContain('GET /sync'));
  });

  it('shows the first athlete beside the list on a tablet', async () => {
    await setWindowSize('tabletLandscape');

    expect(await screen.findByRole('heading', { name: 'Inés Núñez' })).toBeOnTheScreen();
    expect(await findRow('Lucas Brandt')).toBeOnTheScreen();
  });

  it('keeps the selection and the search through a rotation', async () => {
    await setWindowSize('tabletLandscape');
    await fillField('Search athletes', 'lucas');
    await pressElement(await findRow('Lucas Brandt'));

    await setWindowSize('tabletPortrait');
    await setWindowSize('tabletLandscape');

    expect(await screen.findByRole('heading', { name: 'Lucas Brandt' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Search athletes')).toHaveDisplayValue('lucas');
  });

  it('shows the next athlete after the selected one is deleted on a tablet', async () => {
    await setWindowSize('tabletLandscape');
    await pressElement(await findRow('Inés Núñez'));
    await pressButton('Edit athlete');
    await pressButton('Delete athlete');

    await pressElement(screen.getByLabelText('Delete'));

    expect(await screen.findByRole('heading', { name: 'Lucas Brandt' })).toBeOnTheScreen();
  });
});
