import { useNavigation } from '@react-navigation/native';

import { UnfinishedNotice } from '@/components/recording/unfinished-notice';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { endTeamTest, listUnfinishedTeamTests } from '@/lib/database/team-tests';
import { formatRelativeDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';
import { formatTeamTestSubtitle } from '@/lib/team/protocols';

/** Offers Resume, Finish and Abandon for a team test that this device left in progress. */
export function UnfinishedTeamTestBanner() {
  const navigation = useNavigation();
  const { data = [] } = useDatabaseQuery(['unfinished-team-tests'], listUnfinishedTeamTests);

  return data.map(({ test, trialCount }) => (
    <UnfinishedNotice
      key={test.id}
      title="Unfinished team test"
      message={`${formatTeamTestSubtitle(test)}\n${formatCount(trialCount, 'jump')} saved · ${formatRelativeDate(test.startedAt)}`}
      hasTrials={trialCount > 0}
      abandonTitle="Abandon this team test?"
      abandonMessage="Its sessions stay in each athlete’s history, but not in trends, and it cannot be resumed."
      endRecording={(transaction, status) => endTeamTest(transaction, test.id, status)}
      onResume={() => navigation.navigate('TeamTest', { teamTestId: test.id })}
      onFinished={() => navigation.navigate('TeamTestSummary', { teamTestId: test.id })}
    />
  ));
}
