import type { StackScreenProps } from '@/app/routes';
import { RankingList } from '@/components/team/ranking-list';
import { SummaryActions } from '@/components/team/summary-actions';
import { SummaryEmails } from '@/components/team/summary-emails';
import { SummaryStrip } from '@/components/team/summary-strip';
import { LoadingScreen, ScreenLayout, StackHeader } from '@/components/ui';
import { useCloseWithToast } from '@/hooks/use-close-with-toast';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useLayout } from '@/hooks/use-layout';
import { getTeamTestSummary } from '@/lib/database/team-test-summary';
import { formatRelativeDate } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { SESSION_ROUTES } from '@/lib/recording/session-routes';
import { getKeyGesture, getProtocolName } from '@/lib/team/protocols';

const TITLE = 'Team test summary';

export function TeamTestSummaryScreen({ navigation, route }: StackScreenProps<'TeamTestSummary'>) {
  const { teamTestId } = route.params;
  const query = useDatabaseQuery(['team-test-summary', teamTestId], (reader) =>
    getTeamTestSummary(reader, teamTestId),
  );
  const summary = query.data;
  const isSplit = useLayout() === 'split';
  useCloseWithToast(summary === null, 'caution', 'This team test is no longer on this device.');

  if (!summary) {
    return <LoadingScreen title={TITLE} isError={query.isError} onRetry={query.refetch} />;
  }

  const { team, protocol, startedAt } = summary.test;
  const isSmart = protocol === 'smart';
  const resultRoute = SESSION_ROUTES[isSmart ? 'smart' : 'manual'].result;
  const subtitle = [team, getProtocolName(protocol), formatRelativeDate(startedAt)];

  return (
    <ScreenLayout
      width={isSplit ? 'full' : 'content'}
      isScrollable={false}
      header={
        <StackHeader title={TITLE} subtitle={joinDetails(subtitle)} onBack={navigation.goBack} />
      }
      actionBar={<SummaryActions summary={summary} onDone={navigation.goBack} />}
    >
      <RankingList
        results={summary.results}
        measure={getKeyGesture(protocol)}
        header={
          <>
            <SummaryStrip summary={summary} />
            {isSmart && <SummaryEmails summary={summary} />}
          </>
        }
        getPressHandler={({ sessionId }) =>
          sessionId === null ? undefined : () => navigation.navigate(resultRoute, { sessionId })
        }
      />
    </ScreenLayout>
  );
}
