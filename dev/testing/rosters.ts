import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PickedFile } from '@/lib/services';

export function getSampleRosterPath(name: string): string {
  return path.join(__dirname, '..', 'test-vectors', 'rosters', name);
}

export function createPickedFile(content: string | Uint8Array, name = 'roster.csv'): PickedFile {
  const bytes = Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function loadSampleRoster(name: string): PickedFile {
  return createPickedFile(readFileSync(getSampleRosterPath(name)), name);
}

/** A CSV roster of "Athlete 1" to "Athlete N". */
export function buildRosterCsv(athleteCount: number): string {
  const rows = Array.from(
    { length: athleteCount },
    (_, index) => `Athlete ${index + 1},${55 + (index % 40)},2003-03-14,Squad ${index % 10}`,
  );
  return ['Name,Mass (kg),Birth date,Team', ...rows].join('\n');
}
