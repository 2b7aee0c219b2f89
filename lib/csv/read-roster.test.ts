import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createRosterReport } from '@/dev/cli/roster-report';
import { buildRosterCsv, createPickedFile, loadSampleRoster } from '@/dev/testing/rosters';
import { readRosterFile, readRosterText } from '@/lib/csv/read-roster';
import { MAX_ROSTER_BYTES, MAX_ROSTER_ROWS } from '@/lib/csv/roster-limits';

function readSample(name: string) {
  return createRosterReport(loadSampleRoster(name));
}

describe('the sample rosters', () => {
  it('reads every field of a clean file', async () => {
    const { athletes, errors } = await readSample('clean.csv');

    expect(errors).toEqual([]);
    expect(athletes).toMatchObject([
      {
        name: 'Inés Núñez',
        birthDate: '2003-03-14',
        sex: 'F',
        massKg: 68.5,
        heightCm: 178,
        sport: 'Volleyball',
        team: 'Seniors',
        dominantLeg: 'left',
        email: 'ines@example.com',
        notes: 'Outside hitter',
      },
      { name: "O'Brien, Jo", email: null, notes: 'Ankle sprain, August' },
      { name: 'Zoë Müller', notes: null },
    ]);
  });

  it('reads a Spanish Windows-1252 file under title rows', async () => {
    expect(await readSample('excel-semicolon-windows-1252.csv')).toMatchObject({
      athletes: [
        { name: 'Inés Núñez', massKg: 68.5, birthDate: '2003-03-14' },
        { name: 'Zoë Müller', massKg: 54.2 },
      ],
      errors: [],
    });
  });

  it('joins split names and converts pounds, inches and month-first dates', async () => {
    expect(await readSample('split-names-pounds.csv')).toMatchObject({
      athletes: [
        { name: 'Tess Okoro', massKg: 68, heightCm: 177.8, birthDate: '2003-03-14' },
        { name: 'Idris Bello', birthDate: '1999-01-05' },
      ],
      errors: [],
    });
  });

  it('takes the date order from the header and invents no mass', async () => {
    expect(await readSample('no-mass-trailing-columns.csv')).toMatchObject({
      athletes: [
        { birthDate: '2001-07-04', massKg: null },
        { birthDate: '1998-02-09', massKg: null },
      ],
      errors: [
        { rowNumber: 2, message: 'Body mass is missing' },
        { rowNumber: 3, message: 'Body mass is missing' },
      ],
    });
  });

  it('leaves ambiguous dates undecided and asks for their order', async () => {
    expect(await readSample('ambiguous-dates.csv')).toMatchObject({
      athletes: [
        { massKg: 61, birthDate: null },
        { massKg: 58, birthDate: null },
      ],
      errors: [{ message: expect.stringContaining('day or the month') }],
    });
  });
});

describe('a workbook', () => {
  it('has its date cells read under title rows without a question', async () => {
    expect(await readSample('club.xlsx')).toMatchObject({
      athletes: [
        { name: 'Inés Núñez', birthDate: '2003-03-04', massKg: 68.5, heightCm: 178 },
        { name: 'Idris Bello', birthDate: '1999-01-05', massKg: 81, heightCm: 190.5 },
      ],
      errors: [],
    });
  });

  it('lists the likeliest sheet first', async () => {
    const tables = await readRosterFile(loadSampleRoster('club.xlsx'));

    expect(tables.map((table) => table.sheetName)).toEqual(['Seniors', 'U17', 'Calendar']);
  });

  it('is read without a Worker when a sheet is large', async () => {
    const entries = unzipSync(await loadSampleRoster('club.xlsx').readBytes());
    const sheetPath = 'xl/worksheets/sheet2.xml';
    entries[sheetPath] = strToU8(strFromU8(entries[sheetPath]!) + ' '.repeat(1_000_000));

    const [table] = await readRosterFile(createPickedFile(zipSync(entries), 'large.xlsx'));

    expect(table.rows).toHaveLength(2);
  });

  it('is refused with a remedy when it is damaged', async () => {
    await expect(readRosterFile(createPickedFile('PK', 'roster.xlsx'))).rejects.toThrow(
      'Save it as .xlsx or CSV',
    );
  });
});

describe('another way of saving a roster', () => {
  const CLEAN = 'Name,Mass,Notes\nInés Núñez,68.5,"Ankle, left"\nJo Holt,81,\n';

  it.each<[string, string | Uint8Array]>([
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['a no-break space', CLEAN.replace('Jo Holt', 'Jo\u00A0Holt')],
    ['title rows', `Club roster, 2027\nTeam,Seniors\n\n${CLEAN}`],
    ['a separator line', `sep=,\n${CLEAN}`],
    ['a row of units', CLEAN.replace('\n', '\n,(kg),\n')],
    ['a totals row', `${CLEAN}Total,149.5,\n`],
    ['a repeated header', `${CLEAN}Name,Mass,Notes\n`],
    ['spaces after commas', 'Name, Mass, Notes\nInés Núñez, 68.5, "Ankle, left"\nJo Holt, 81, '],
    ['decimal commas', 'PESO ;NOMBRE;Notas\n68,5;Inés Núñez;Ankle, left\n81;Jo Holt;'],
  ])('reads the same with %s', async (_change, content) => {
    const expected = await createRosterReport(createPickedFile(CLEAN));

    expect(await createRosterReport(createPickedFile(content))).toEqual(expected);
  });
});

it('reads a roster at the row limit', () => {
  expect(readRosterText(buildRosterCsv(MAX_ROSTER_ROWS))[0].rows).toHaveLength(MAX_ROSTER_ROWS);
});

describe('a refused roster', () => {
  it('is not read when it exceeds the size limit', async () => {
    const file = { name: 'large.csv', byteCount: MAX_ROSTER_BYTES + 1, readBytes: jest.fn() };

    await expect(readRosterFile(file)).rejects.toThrow('limit of 5 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('has more rows than the limit', () => {
    expect(() => readRosterText(buildRosterCsv(MAX_ROSTER_ROWS + 1))).toThrow('limit is 5,000');
  });

  it.each([
    ['', 'no athletes'],
    ['Name,Mass', 'no athletes'],
    ['Name,Mass\nJo,81\n"Tess,68\nIdris,80', 'Row 3 has a stray quotation mark'],
    ['Name,Mass\nJo,81\nName,Height,Mass\nTess,178,68', 'Rows 1 and 3 have different headings'],
    ['Name,Mass (kg)\nJo,81\nName,Mass (lb)\nTess,150', 'Rows 1 and 3 have different headings'],
    ['PNG\u0000\u0000\u0001', 'isn’t a spreadsheet'],
  ])('%j gets the message "%s"', (text, message) => {
    expect(() => readRosterText(text)).toThrow(message);
  });
});
