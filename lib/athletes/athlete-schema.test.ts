import { athleteSchema, massFieldSchema, type AthleteInput } from '@/lib/athletes/athlete-schema';

function parseAthlete(overrides: Partial<AthleteInput>) {
  return athleteSchema.safeParse({
    name: 'Nora Vidal',
    massKg: '68',
    heightCm: '',
    birthDate: null,
    sport: '',
    sex: null,
    dominantLeg: null,
    team: '',
    email: '',
    notes: '',
    ...overrides,
  });
}

it.each([
  ['72,5', 72.5],
  ['72.5', 72.5],
  [' 20 ', 20],
  ['250', 250],
])('reads the mass "%s" as %d kg', (text, expectedKg) => {
  expect(massFieldSchema.parse(text)).toBe(expectedKg);
});

it.each(['', '10', '250.1', '7,0,5', '70kg', '1e2', '-70', '0x50'])(
  'rejects the mass "%s"',
  (text) => {
    expect(massFieldSchema.safeParse(text).error?.issues).toMatchObject([
      { message: 'Mass must be 20–250 kg' },
    ]);
  },
);

it('turns blank optional fields into null', () => {
  const { data } = parseAthlete({ heightCm: ' ', sport: ' ', team: ' ', email: ' ', notes: '\n' });

  expect(data).toMatchObject({ heightCm: null, sport: null, team: null, email: null, notes: null });
});

it('removes NUL characters and lone surrogates, and keeps emoji', () => {
  expect(parseAthlete({ name: 'No\u0000ra\ud83d 🏐' }).data?.name).toBe('Nora 🏐');
});

it.each([
  [{ name: ' \u0000 ' }, 'Enter a name'],
  [{ name: 'N'.repeat(121) }, 'Name must be at most 120 characters'],
  [{ heightCm: '1.78' }, 'Height must be 50–260 cm'],
  [{ heightCm: 'tall' }, 'Height must be 50–260 cm'],
  [{ birthDate: '2003-02-30' }, 'Birth date is not a valid date'],
  [{ birthDate: '1899-12-31' }, 'Birth date must be in 1900 or later'],
  [{ birthDate: '2999-01-01' }, 'Birth date can’t be in the future'],
  [{ email: 'nora@' }, 'Enter an address like name@example.com'],
])('rejects %j', (overrides, message) => {
  expect(parseAthlete(overrides).error?.issues).toMatchObject([{ message }]);
});
