import { fireEvent, screen } from '@testing-library/react-native';

import { setWritesRefused } from '@/dev/testing/refuse-writes';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { pressButton, fillField, selectOption, pressElement } from '@/dev/testing/screen-steps';
import { storeAthlete, storeSession } from '@/dev/testing/test-database';
import { setWindowSize } from '@/dev/testing/window-size';
import { searchAthletes } from '@/lib/database/athlete-list';
import { updateAthlete } from '@/lib/database/athletes';
import { listConflictDetails } from '@/lib/database/conflicts';
import type { Athlete } from '@/lib/records';

let device: TestDevice;

beforeEach(async () => {
  await setWindowSize('phone');
  device = await createTestDevice();
});

afterEach(() => {
  jest.restoreAllMocks();
});

function readAthletes(): Promise<Athlete[]> {
  return device.database.read((reader) =>
    searchAthletes(reader, { searchText: '', ownership: 'all' }, { offset: 0, limit: 10 }),
  );
}

async function saveAndReadAthletes(): Promise<Athlete[]> {
  await pressButton('Save athlete');
  await screen.findByText(/No sessions/);
  return readAthletes();
}

describe('a new athlete', () => {
  beforeEach(async () => {
    await renderApp(device, { route: ['AthleteForm', {}] });
    await fillField('Name', 'Nora Vidal');
    await fillField('Body mass', '72,5');
  });

  it('is saved with every field', async () => {
    await fillField('Height', '178');
    await pressButton('Birth date, Not set');
    await fillField('Sport', 'Volleyball');
    await selectOption('Female');
    await selectOption('Left');
    await fillField('Team', 'U23');
    await fillField('E-mail', 'nora@example.com');
    await fillField('Notes', 'Outside hitter');

    expect(await saveAndReadAthletes()).toMatchObject([
      {
        name: 'Nora Vidal',
        massKg: 72.5,
        heightCm: 178,
        birthDate: '2003-03-14',
        sport: 'Volleyball',
        sex: 'F',
        dominantLeg: 'left',
        team: 'U23',
        email: 'nora@example.com',
        notes: 'Outside hitter',
      },
    ]);
  });

  it('is rejected with a mass of 10 kg', async () => {
    await fillField('Body mass', '10');

    await pressButton('Save athlete');

    expect(await screen.findByText('Mass must be 20–250 kg')).toBeOnTheScreen();
    expect(await readAthletes()).toEqual([]);
  });

  it('is created once by a double tap', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save athlete' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('No sessions yet');
    expect(await readAthletes()).toHaveLength(1);
  });

  it('keeps its entries when the save fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await setWritesRefused(device.database, true);

    await pressButton('Save athlete');

    expect(await screen.findByText(/The athlete wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Vidal');
  });

  it('keeps its entries when the assessor cancels closing', async () => {
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Vidal');
  });

  it('is dropped when the assessor confirms closing', async () => {
    await pressButton('Close');

    await pressButton('Discard');

    expect(await screen.findByText('Add your first athlete')).toBeOnTheScreen();
  });
});

describe('an existing athlete', () => {
  async function openForm(overrides: Partial<Athlete> = {}): Promise<Athlete> {
    const athlete = await storeAthlete(device.database, overrides);
    await renderApp(device, { route: ['AthleteForm', { athleteId: athlete.id }] });
    await screen.findByLabelText('Name');
    return athlete;
  }

  it('has its optional values cleared', async () => {
    await openForm({ birthDate: '2003-03-14', sex: 'F', heightCm: 178 });

    await pressButton('Clear birth date');
    await selectOption('Female');
    await fillField('Height', '');

    expect(await saveAndReadAthletes()).toMatchObject([
      { birthDate: null, sex: null, heightCm: null },
    ]);
  });

  it('keeps a field that changed elsewhere while the form was open', async () => {
    const { id } = await openForm({ sport: 'Volleyball' });
    await device.database.write((transaction) =>
      updateAthlete(transaction, id, { sport: 'Rugby' }),
    );

    await fillField('Body mass', '68');

    expect(await saveAndReadAthletes()).toMatchObject([{ massKg: 68, sport: 'Rugby' }]);
  });

  it('keeps a value that it overwrites unseen as a conflict', async () => {
    const { id } = await openForm({ notes: 'Setter' });
    await device.database.write((transaction) =>
      updateAthlete(transaction, id, { notes: 'Sore knee' }),
    );

    await fillField('Notes', 'Libero');
    await saveAndReadAthletes();

    expect(await device.database.read((reader) => listConflictDetails(reader, 10))).toMatchObject([
      { losingVersion: { notes: 'Sore knee' }, currentVersion: { notes: 'Libero' } },
    ]);
  });

  it('is not written when nothing changed', async () => {
    const athlete = await openForm();

    expect(await saveAndReadAthletes()).toEqual([athlete]);
  });

  it('takes a team from the suggestions', async () => {
    await storeAthlete(device.database, { name: 'Alba Ferrer', team: 'Élite' });
    await openForm();
    await fillField('Team', 'eli');

    await pressButton('Élite');

    expect(screen.getByLabelText('Team')).toHaveDisplayValue('Élite');
  });

  it('names its session count before it is deleted', async () => {
    const athlete = await storeAthlete(device.database);
    await storeSession(device.database, athlete);
    await storeSession(device.database, athlete);
    await renderApp(device, { route: ['AthleteForm', { athleteId: athlete.id }] });

    await pressButton('Delete athlete');

    expect(await screen.findByText(/This also deletes 2 sessions/)).toBeOnTheScreen();
  });

  it('leaves the list once deleted, even with unsaved changes', async () => {
    await openForm();
    await fillField('Sport', 'Rugby');
    await pressButton('Delete athlete');

    await pressElement(screen.getByLabelText('Delete'));

    expect(await screen.findByText('Add your first athlete')).toBeOnTheScreen();
  });
});
