import { buildRosterCsv, getSampleRosterPath } from '@/dev/testing/rosters';
import { getAthleteRow, getButton } from '@/e2e/support/form-steps';
import { chooseRosterFile, createCsvFile } from '@/e2e/support/roster-steps';

import { expect, test } from './fixtures';

const MIXED_ROSTER = `Athlete;Shirt;Weight;Height;Date of birth;Team
Tess Okoro;7;68;1,78;14/03/2003;Seniors
Nora Vidal;9;61;171;;Volleyball
Maren Holt;12;;172;04/07/2001;Seniors
Owen Achter;4;1.234;181;09/02/1998;Seniors
Idris Bello;15;81;183;31/02/1999;Seniors
María de los Ángeles Fernández-Villaverde y Rodríguez de la Santísima Trinidad;3;54,2;165;30/11/2008;U17`;

test.beforeEach(async ({ seededDevice: { page } }) => {
  await expect(getAthleteRow(page, 'Alba Ferrer')).toBeVisible();
});

test('importing', async ({ page, captureScreen }) => {
  await getButton(page, 'Import roster').click();
  await captureScreen('import-source');

  await chooseRosterFile(page, createCsvFile(buildRosterCsv(5001), 'federation.csv'));
  await expect(page.getByText(/the limit is/)).toBeVisible();
  await captureScreen('import-refused');

  await getButton(page, 'Paste cells').click();
  await page.getByRole('textbox', { name: 'Cells' }).fill('Tess Okoro\t68\nIdris Bello\t81');
  await captureScreen('import-paste');

  await getButton(page, 'Preview').click();
  await captureScreen('import-no-headings');

  await getButton(page, 'Change file').click();
  await chooseRosterFile(page, getSampleRosterPath('ambiguous-dates.csv'));
  await captureScreen('import-question');

  await getButton(page, /^mass: /).click();
  await captureScreen('import-column');

  await getButton(page, 'Done').click();
  await getButton(page, 'Change file').click();
  await chooseRosterFile(page, getSampleRosterPath('club.xlsx'));
  await captureScreen('import-ready');

  await getButton(page, 'Change file').click();
  await chooseRosterFile(page, createCsvFile(MIXED_ROSTER, 'Seniors 2027.csv'));
  await captureScreen('import-problems');

  await getButton(page, 'Fill in').click();
  await captureScreen('import-mass');

  await page.getByRole('textbox', { name: 'Body mass' }).fill('63,5');
  await getButton(page, 'Save and next').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('heading', { name: 'Columns' }).hover();
  await page.mouse.wheel(0, 450);
  await captureScreen('import-rows');

  await getButton(page, /^Import \d+ athletes$/).click();
  await captureScreen('import-leave-out');
});

test('a long import', async ({ page, captureScreen }) => {
  await getButton(page, 'Import roster').click();
  await chooseRosterFile(page, createCsvFile(buildRosterCsv(5000)));
  await getButton(page, 'Import 5000 athletes').click();
  await captureScreen('import-progress');
});

test('exporting', async ({ device, page, captureScreen }) => {
  await device.openTab('Settings');
  await getButton(page, /^Export everything/).click();
  await captureScreen('export');
});

test('exporting an athlete', async ({ page, captureScreen }) => {
  await getAthleteRow(page, 'Alba Ferrer').click();
  await getButton(page, 'Export').click();
  await captureScreen('export-athlete');
});
