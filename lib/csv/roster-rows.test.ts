import { createRosterReport } from '@/dev/cli/roster-report';
import { createPickedFile } from '@/dev/testing/rosters';

/** Reads a roster with a name column, a valid mass unless `header` is one, and `cells`. */
function readColumn(header: string, ...cells: string[]) {
  const rows = cells.map((cell, index) => `Athlete ${index}\t${cell}\t70`);
  return readText([`Name\t${header}\tMass (kg)`, ...rows].join('\n'));
}

function readText(text: string) {
  return createRosterReport(createPickedFile(text));
}

it.each([
  ['Weight', '68,5', { massKg: 68.5 }],
  ['Weight', '68.500', { massKg: 68.5 }],
  ['Weight', '150 lbs', { massKg: 68 }],
  ['Weight (lb)', '61kg', { massKg: 61 }],
  ['Weight', '11 st 4', { massKg: 71.7 }],
  ['weight_lb', '150', { massKg: 68 }],
  ['Altura', '1,78', { heightCm: 178 }],
  ['Height', '1m78', { heightCm: 178 }],
  ['Height in cm', '178', { heightCm: 178 }],
  ['Height', `5'10"`, { heightCm: 177.8 }],
  ['Height', '5’ 10”', { heightCm: 177.8 }],
  ['Height', '6 ft', { heightCm: 182.9 }],
  ['Height', '0', { heightCm: null }],
  ['Height', 'n/a', { heightCm: null }],
  ['DOB', '14.03.03', { birthDate: '2003-03-14' }],
  ['DOB', '3/14/98', { birthDate: '1998-03-14' }],
  ['DOB', '5/5/2003', { birthDate: '2003-05-05' }],
  ['DOB', '4-Mar-03', { birthDate: '2003-03-04' }],
  ['DOB', 'March 4th, 2003', { birthDate: '2003-03-04' }],
  ['DOB', '4 de enero de 2003', { birthDate: '2003-01-04' }],
  ['DOB', '2003-03-04 00:00:00', { birthDate: '2003-03-04' }],
  ['DOB', '20030304', { birthDate: '2003-03-04' }],
  ['DOB', '37694', { birthDate: '2003-03-14' }],
  ['DOB (yy/mm/dd)', '03/04/05', { birthDate: '2003-04-05' }],
  ['DOB (MM/DD/YYYY)', '03/04/2005', { birthDate: '2005-03-04' }],
  ['Sex', 'M', { sex: 'M' }],
  ['Sexo', 'Mujer', { sex: 'F' }],
  ['Pierna', 'Zurda', { dominantLeg: 'left' }],
])('reads %s "%s" as %j', async (header, cell, expected) => {
  expect(await readColumn(header, cell)).toMatchObject({ athletes: [expected], errors: [] });
});

it.each([
  ['Weight', '1.234', 'Mass must be 20–250 kg, not “1.234”'],
  ['Weight', 'about 70', 'Body mass “about 70” can’t be read'],
  ['Weight', '70 cm', 'Body mass “70 cm” can’t be read'],
  ['Height', '5.10', 'Height must be 50–260 cm, not “5.10”'],
  ['DOB', '2003', 'Birth date “2003” can’t be read'],
  ['DOB', '2003-02-31', 'Birth date “2003-02-31” can’t be read'],
  ['DOB', '2999-01-01', 'Birth date can’t be in the future, not “2999-01-01”'],
  ['Sex', '1', 'Sex “1” can’t be read'],
  ['E-mail', 'jo@', 'Enter an address like name@example.com, not “jo@”'],
])('names the cause for %s "%s"', async (header, cell, message) => {
  const { errors } = await readColumn(header, cell);

  expect(errors).toContainEqual({ rowNumber: 2, message });
});

it.each([
  ['Weight', ['150', '180'], 'kilograms or pounds'],
  ['Height', ['70', '72'], 'centimetres or inches'],
  ['DOB', ['14/03/2003', '03/14/2003'], 'day or the month'],
  ['DOB (dd/mm/yyyy)', ['03/14/2003'], 'day or the month'],
  ['Sexo', ['M', 'M'], 'male or for mujer'],
  ['Sex', ['H', 'M', 'F'], 'male or for mujer'],
])('asks about %s %j', async (header, cells, question) => {
  const { errors } = await readColumn(header, ...cells);

  expect(errors).toEqual([{ message: expect.stringContaining(question) }]);
});

it('asks for the unit of a mass beside imperial heights', async () => {
  const { errors } = await readText(`Name,Weight,Height\nTess,95,4'10"`);

  expect(errors).toEqual([{ message: expect.stringContaining('kilograms or pounds') }]);
});

it.each([
  ['H', 'F'],
  ['F', 'M'],
])('reads M beside %s as %s', async (otherCell, expectedSex) => {
  const { athletes } = await readColumn('Sexo', 'M', otherCell);

  expect(athletes[0]?.sex).toBe(expectedSex);
});

it.each([
  ['Full name;Weight\nTess Okoro;68', 'Tess Okoro'],
  ['Name (Last, First);Weight\nOkoro, Tess;68', 'Tess Okoro'],
  ['Apellido 1;Apellido 2;Nombre;Peso\nNúñez;Peña;Inés;68', 'Inés Núñez Peña'],
  ['Full name;Surname;Weight\nTess Okoro;Okoro;68', 'Tess Okoro'],
  ['Nombre;1er Apellido;2º Apellido;Peso\nInés;Núñez;Peña;68', 'Inés Núñez Peña'],
  ['Nombre;Apellido;Apellido;Peso\nInés;Núñez;Peña;68', 'Inés Núñez Peña'],
  ['Player name;Surname;Weight\nTess;Okoro;68', 'Tess Okoro'],
  ['First name;Last name;Weight;First name;Last name\nTess;Okoro;48;Mary;Ade', 'Tess Okoro'],
])('builds the name of %j', async (text, expectedName) => {
  const { athletes } = await readText(text);

  expect(athletes[0]?.name).toBe(expectedName);
});

it.each(['Name,Mass\nTess,68,5', 'Name,Mass,Notes\nTess,68,5,'])(
  'rejects the unquoted decimal comma in %j',
  async (text) => {
    expect(await readText(text)).toEqual({
      athletes: [],
      errors: [{ rowNumber: 2, message: expect.stringContaining('more cells than headings') }],
    });
  },
);
