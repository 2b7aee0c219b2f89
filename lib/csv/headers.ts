import { foldText, indexSynonyms } from '@/lib/csv/cell-text';
import { findUnit } from '@/lib/csv/measures';
import { NAME_FIELDS, type RosterField } from '@/lib/csv/roster-fields';

/** Title rows are skipped up to this index. */
export const HEADER_SEARCH_ROW_COUNT = 50;

// Headers are compared without spaces, punctuation, units and the words of FILLER_PATTERN.
const FIELDS_BY_HEADER = indexSynonyms<RosterField>({
  name: 'name names fullname athlete athletes athletename player playername person nombre nombres nombrecompleto nombreapellido nombreapellidos atleta deportista jugador jugadora nombreatleta nombredeportista nombrejugador nombrejugadora',
  firstName: 'firstname first givenname forename middlename nombrepila primernombre segundonombre',
  lastName:
    'lastname last surname familyname apellido apellidos primerapellido segundoapellido erapellido doapellido oapellido apellidopaterno apellidomaterno',
  reversedName:
    'lastfirst namelastfirst lastfirstname lastnamefirstname surnamename surnamefirstname apellidonombre apellidosnombre',
  massKg: 'mass bodymass weight bodyweight wt bw peso pesocorporal masa masacorporal',
  heightCm: 'height bodyheight stature ht altura estatura talla',
  birthDate:
    'birthdate datebirth dob birthday birth born fechanacimiento fechanac fnacimiento fnac nacimiento',
  sex: 'sex gender sexo genero',
  sport: 'sport discipline deporte disciplina',
  team: 'team teamname squad group equipo grupo',
  dominantLeg:
    'dominantleg leg dominantfoot preferredfoot foot pierna piernadominante piedominante lateralidad',
  email: 'email emailaddress mail correo correoelectronico',
  notes: 'notes note comments comment remarks description notas observaciones comentarios',
});

const FILLER_PATTERN = /^(of|de|del|en|y|dd|mm|yy|yyyy|aa|aaaa|ft)$/;
const NUMBER_PATTERN = /^\d[\d.,/-]*$/;
const BRACKETS_PATTERN = /[([].*?[)\]]/g;

export function recognizeHeader(header: string): RosterField | null {
  const text = foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
  return findField(text) ?? findField(text.replace(BRACKETS_PATTERN, ' '));
}

/** The row that names the most fields, or null when no row looks like a header. */
export function findHeaderRow(rows: string[][]): { index: number; fieldCount: number } | null {
  let headerRow: { index: number; fieldCount: number } | null = null;
  for (const [index, cells] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const fields = new Set(cells.flatMap((cell) => recognizeHeader(cell) ?? []));
    // One word such as "Team" can also be a title or a value.
    const isHeader = fields.size > 1 || NAME_FIELDS.some((field) => fields.has(field));
    if (isHeader && fields.size > (headerRow?.fieldCount ?? 0)) {
      headerRow = { index, fieldCount: fields.size };
    }
  }
  return headerRow;
}

/** True for a row that names a name column and a mass column, which no title or athlete does. */
export function isCompleteHeader(cells: string[]): boolean {
  if (cells.some((cell) => NUMBER_PATTERN.test(cell))) return false;
  const fields = cells.map(recognizeHeader);
  return fields.includes('massKg') && NAME_FIELDS.some((field) => fields.includes(field));
}

function findField(text: string): RosterField | null {
  const words = text.match(/[a-z]+/g) ?? [];
  const significantWords = words.filter((word) => !FILLER_PATTERN.test(word) && !findUnit(word));
  return FIELDS_BY_HEADER.get(significantWords.join('')) ?? null;
}
