import { formatDate, formatDateTime } from '@/lib/format/dates';
import type { Formatter } from '@/lib/format/formatter';
import { SEX_LABELS } from '@/lib/format/profile';
import { SESSION_STATUS_LABELS } from '@/lib/format/session-status';
import { capitalize, formatList } from '@/lib/format/text';
import { GESTURE_NAMES } from '@/lib/gestures';
import { getGroupName } from '@/lib/metrics/trials';
import type { Athlete, Session, Trial } from '@/lib/records';

type Version = Athlete | Session | Trial;

/** A value that the assessor can change, and the record fields that store it. */
type EditableValue<Row> = {
  label: string;
  fields: (keyof Row & string)[];
  format(record: Row, formatter: Formatter): string | null;
};

export type Difference = { label: string; currentValue: string | null; losingValue: string | null };

const ATHLETE_VALUES: EditableValue<Athlete>[] = [
  { label: 'Name', fields: ['name', 'searchName'], format: ({ name }) => name },
  {
    label: 'Birth date',
    fields: ['birthDate'],
    format: ({ birthDate }) => birthDate && formatDate(birthDate),
  },
  { label: 'Sex', fields: ['sex'], format: ({ sex }) => sex && SEX_LABELS[sex] },
  {
    label: 'Body mass',
    fields: ['massKg'],
    format: ({ massKg }, formatter) => `${formatter.formatBodyMeasure(massKg)} kg`,
  },
  {
    label: 'Height',
    fields: ['heightCm'],
    format: ({ heightCm }, formatter) =>
      heightCm === null ? null : `${formatter.formatBodyMeasure(heightCm)} cm`,
  },
  { label: 'Sport', fields: ['sport'], format: ({ sport }) => sport },
  { label: 'Team', fields: ['team'], format: ({ team }) => team },
  { label: 'E-mail', fields: ['email'], format: ({ email }) => email },
  {
    label: 'Dominant leg',
    fields: ['dominantLeg'],
    format: ({ dominantLeg }) => dominantLeg && capitalize(dominantLeg),
  },
  { label: 'Notes', fields: ['notes'], format: ({ notes }) => notes },
];

const SESSION_VALUES: EditableValue<Session>[] = [
  { label: 'Status', fields: ['status'], format: ({ status }) => SESSION_STATUS_LABELS[status] },
  {
    label: 'Ended',
    fields: ['endedAt'],
    format: ({ endedAt }) => endedAt && formatDateTime(endedAt),
  },
  {
    label: 'Body mass',
    fields: ['massKgAtTest'],
    format: ({ massKgAtTest }, formatter) => `${formatter.formatBodyMeasure(massKgAtTest)} kg`,
  },
  {
    label: 'Skipped steps',
    fields: ['skippedGestures'],
    format: ({ skippedGestures }) =>
      formatList(skippedGestures.map((gesture) => GESTURE_NAMES[gesture])) || null,
  },
  { label: 'Notes', fields: ['notes'], format: ({ notes }) => notes },
];

// Energy is absent, because it follows the session's body mass.
const TRIAL_VALUES: EditableValue<Trial>[] = [
  { label: 'Gesture', fields: ['gesture', 'label'], format: getGroupName },
  {
    label: 'In the results',
    fields: ['discarded', 'discardReason'],
    format: ({ discarded }) => (discarded ? 'Discarded' : 'Counted'),
  },
];

/** Both arguments are versions of one record. */
export function listDifferences(
  currentVersion: Version,
  losingVersion: Version,
  formatter: Formatter,
): Difference[] {
  return listEditableValues(currentVersion)
    .map(({ label, format }) => ({
      label,
      currentValue: format(currentVersion, formatter),
      losingValue: format(losingVersion, formatter),
    }))
    .filter(({ currentValue, losingValue }) => currentValue !== losingValue);
}

export function pickEditableFields<Row extends Version>(version: Row): Partial<Row> {
  const fields = listEditableValues(version).flatMap((value) => value.fields);
  return Object.fromEntries(fields.map((field) => [field, version[field]])) as Partial<Row>;
}

function listEditableValues<Row extends Version>(version: Row): EditableValue<Row>[] {
  if ('name' in version) return ATHLETE_VALUES as EditableValue<Row>[];
  return ('protocol' in version ? SESSION_VALUES : TRIAL_VALUES) as EditableValue<Row>[];
}
