import { screen } from '@testing-library/react-native';

import { setWritesRefused } from '@/dev/testing/refuse-writes';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { buildRosterCsv, createPickedFile, loadSampleRoster } from '@/dev/testing/rosters';
import { fillField, pressButton, selectOption } from '@/dev/testing/screen-steps';
import { storeAthlete } from '@/dev/testing/test-database';
import { setWindowSize } from '@/dev/testing/window-size';
import { listExportAthletes } from '@/lib/database/exports';
import type { PickedFile } from '@/lib/services';

let device: TestDevice;

beforeEach(async () => {
  await setWindowSize('phone');
  device = await createTestDevice();
});

afterEach(() => {
  jest.restoreAllMocks();
});

async function openFile(file: PickedFile): Promise<void> {
  device.services.files.pickFile.mockResolvedValue(file);
  await renderApp(device, { route: ['RosterImport', undefined] });
  await pressButton('Choose file');
}

function readAthletes() {
  return device.database.read((reader) => listExportAthletes(reader, { kind: 'all' }));
}

async function importAndReadAthletes(buttonName: string | RegExp = /^Import \d+ athlete/) {
  await pressButton(buttonName);
  await screen.findByText(/athletes? imported$/);
  return readAthletes();
}

it('shows the decoded names and writes nothing before the import', async () => {
  await openFile(loadSampleRoster('excel-semicolon-windows-1252.csv'));
  // The example on the first step shows the same name.
  await screen.findByText('Check the roster');

  expect(await screen.findByText('Inés Núñez')).toBeOnTheScreen();
  expect(await readAthletes()).toEqual([]);
});

it('blocks the import while the date order is undecided', async () => {
  await openFile(loadSampleRoster('ambiguous-dates.csv'));

  expect(await screen.findByRole('button', { name: 'Answer above to import' })).toBeDisabled();
});

it('reads dates in the chosen order', async () => {
  await openFile(loadSampleRoster('ambiguous-dates.csv'));

  await pressButton('Month first');

  expect(await importAndReadAthletes()).toMatchObject([
    { birthDate: '2001-04-07' },
    { birthDate: '1998-09-02' },
  ]);
});

it('asks for each missing mass in turn', async () => {
  await openFile(loadSampleRoster('no-mass-trailing-columns.csv'));

  await pressButton('Fill in');
  await fillField('Body mass', '63,5');
  await pressButton('Save and next');
  await screen.findByRole('button', { name: 'Save body mass' });
  await fillField('Body mass', '80');
  await pressButton('Save body mass');

  expect(await importAndReadAthletes('Import 2 athletes')).toMatchObject([
    { name: 'Maren Holt', massKg: 63.5 },
    { name: 'Owen Achter', massKg: 80 },
  ]);
});

it('asks before another file discards a typed mass', async () => {
  await openFile(createPickedFile('Name\nMaren Holt'));
  await pressButton('Add mass for Maren Holt');
  await fillField('Body mass', '63');
  await pressButton('Save body mass');
  await screen.findByText('1 athlete ready');

  await pressButton('Change file');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('imports pasted cells whose columns the assessor names', async () => {
  await renderApp(device, { route: ['RosterImport', undefined] });
  await pressButton('Paste cells');
  await fillField('Cells', 'Tess Okoro\t68 kg');
  await pressButton('Preview');

  await pressButton('Column 1: Not imported');
  await selectOption('Full name');
  await pressButton('Done');
  await pressButton('Column 2: Not imported');
  await selectOption('Body mass');
  await pressButton('Done');

  expect(await importAndReadAthletes()).toMatchObject([{ name: 'Tess Okoro', massKg: 68 }]);
});

it('imports the chosen sheet of a workbook', async () => {
  await openFile(loadSampleRoster('club.xlsx'));

  await selectOption(/^U17/);

  expect(await importAndReadAthletes('Import 1 athlete')).toMatchObject([{ name: 'Zoë Müller' }]);
});

it('names a bad row and leaves it out after a confirmation', async () => {
  await openFile(createPickedFile('Name,Mass,Born\nTess,68,\nIdris,81,2003-02-31'));
  await screen.findByText('Birth date “2003-02-31” can’t be read');

  await pressButton('Import 1 athlete');

  expect(await importAndReadAthletes('Import the rest')).toMatchObject([{ name: 'Tess' }]);
});

describe('an existing athlete', () => {
  beforeEach(async () => {
    await storeAthlete(device.database, { name: 'Tess Okoro' });
    await openFile(createPickedFile('Name,Mass\nTess Okoro,68'));
  });

  it('is skipped by default', async () => {
    expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('can be included', async () => {
    await pressButton('Include Tess Okoro');

    expect(await importAndReadAthletes()).toHaveLength(2);
  });
});

it('names the limit of a refused file', async () => {
  await openFile(createPickedFile(buildRosterCsv(5001)));

  expect(await screen.findByText(/the limit is 5,000 rows/)).toBeOnTheScreen();
});

it('keeps the preview when the import fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openFile(loadSampleRoster('clean.csv'));
  await screen.findByText('3 athletes ready');
  await setWritesRefused(device.database, true);

  await pressButton('Import 3 athletes');

  expect(await screen.findByText(/No athletes were imported/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Import 3 athletes' })).toBeEnabled();
});
