import { countUnsyncedRecords } from '@/lib/database/backup-summary';
import type { Reader } from '@/lib/database/database';
import { listUnfinishedSessions } from '@/lib/database/recordings';
import { listUnsentEmails } from '@/lib/database/report-emails';
import { listUnfinishedTeamTests } from '@/lib/database/team-tests';
import { formatCount } from '@/lib/format/text';

/** Names what only this device holds, such as "3 changes". Empty when the file can be removed. */
export async function listUnsentWork(reader: Reader): Promise<string[]> {
  const counts: [number, string][] = [
    [await countUnsyncedRecords(reader), 'change'],
    [(await listUnfinishedSessions(reader)).length, 'unfinished session'],
    [(await listUnfinishedTeamTests(reader)).length, 'unfinished team test'],
    [(await listUnsentEmails(reader)).length, 'unsent e-mail'],
  ];
  return counts.filter(([count]) => count > 0).map(([count, noun]) => formatCount(count, noun));
}
