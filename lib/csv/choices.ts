import { foldText, indexSynonyms } from '@/lib/csv/cell-text';
import type { ColumnFormat } from '@/lib/csv/roster-fields';
import type { Athlete } from '@/lib/records';

const SEXES_BY_WORD = indexSynonyms({
  F: 'f fem female w woman women girl mujer femenino femenina chica nina',
  M: 'male man men boy h hombre v varon masc masculino chico nino',
  other: 'other x nb nonbinary otro otra nobinario',
});

const LEGS_BY_WORD = indexSynonyms({
  left: 'l left i izq izda izquierda izquierdo zurda zurdo',
  right: 'r right d der dcha derecha derecho diestra diestro',
});

/** A lone "M" is "male" in English, and either "masculino" or "mujer" in Spanish. */
export function parseSex(text: string, format: ColumnFormat | null): Athlete['sex'] {
  const word = foldWord(text);
  if (word !== 'm') return SEXES_BY_WORD.get(word) ?? null;
  if (format === null) return null;
  return format === 'mIsFemale' ? 'F' : 'M';
}

export function parseLeg(text: string): Athlete['dominantLeg'] {
  return LEGS_BY_WORD.get(foldWord(text)) ?? null;
}

export function foldWord(text: string): string {
  return foldText(text).replace(/[ .-]/g, '');
}
