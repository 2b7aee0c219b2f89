import type { Reader } from '@/lib/database/database';
import { listSessionEmails, type ListedEmail } from '@/lib/database/report-emails';
import type { TeamTest } from '@/lib/database/schema/team-tests';
import {
  getTeamTestDetail,
  listEarlierHeights,
  listSessionIds,
  listTeamTestTrials,
} from '@/lib/database/team-tests';
import { formatCount } from '@/lib/format/text';
import { compareWithNormalRange } from '@/lib/metrics/normal-range';
import { findSuspectTrialIds, isCountedTrial } from '@/lib/metrics/trials';
import type { Trial } from '@/lib/records';
import { getKeyGesture } from '@/lib/team/protocols';
import { rankResults, type AthleteResult, type Ranked } from '@/lib/team/ranking';
import { findParticipant } from '@/lib/team/turns';

type TeamTestResult = AthleteResult & { sessionId: string | null; email: string | null };

export type TeamTestSummary = {
  test: TeamTest;
  results: Ranked<TeamTestResult>[];
  emails: ListedEmail[];
};

export async function getTeamTestSummary(
  reader: Reader,
  teamTestId: string,
): Promise<TeamTestSummary | null> {
  const detail = await getTeamTestDetail(reader, teamTestId);
  if (!detail) return null;
  const { test, athletes } = detail;
  const gesture = getKeyGesture(test.protocol);
  const countedTrials = (await listTeamTestTrials(reader, test)).filter(isCountedTrial);
  const earlierHeights = await listEarlierHeights(reader, test, gesture);

  const results = athletes.map(({ id, name, email }): TeamTestResult => {
    const participant = findParticipant(test, id);
    const sessionId = participant?.sessionId ?? null;
    const trials = countedTrials.filter((trial) => trial.sessionId === sessionId);
    const keyTrials = trials.filter((trial) => trial.gesture === gesture);
    const value =
      keyTrials.length > 0 ? Math.max(...keyTrials.map(({ heightCm }) => heightCm)) : null;
    const earlierResults = earlierHeights.get(id) ?? [];
    const missingCaption = participant?.isAbsent ? 'Absent' : 'Not tested';
    return {
      athleteId: id,
      name,
      email,
      sessionId,
      value,
      comparison: value === null ? null : compareWithNormalRange(value, earlierResults),
      caption: sessionId === null ? missingCaption : formatTrialsCaption(trials),
    };
  });
  results.sort((first, second) => first.name.localeCompare(second.name));
  const emails = await listSessionEmails(reader, listSessionIds(test));
  return { test, results: rankResults(results), emails };
}

function formatTrialsCaption(trials: Trial[]): string {
  const suspectCount = findSuspectTrialIds(trials).size;
  if (suspectCount > 0) return `Check ${formatCount(suspectCount, 'jump')}`;
  return formatCount(trials.length, 'jump');
}
