import { RefreshControl, StyleSheet } from 'react-native';

import type { TabScreenProps } from '@/app/routes';
import { EmptyRoster } from '@/components/athletes/empty-roster';
import { EmptyRanking } from '@/components/team/empty-ranking';
import { RankingFilters } from '@/components/team/ranking-filters';
import { RankingList } from '@/components/team/ranking-list';
import { TeamActions } from '@/components/team/team-actions';
import { UnfinishedTeamTestBanner } from '@/components/team/unfinished-team-test-banner';
import { ActionButton, ErrorView, LoadingRows, ScreenLayout, TabHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useSyncRefresh } from '@/hooks/sync/use-sync-refresh';
import { useTeamRanking } from '@/hooks/team/use-team-ranking';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { getLatestTeamTest } from '@/lib/database/team-tests';
import { formatRankingSummary } from '@/lib/team/ranking';

export function TeamScreen({ navigation }: TabScreenProps<'Team'>) {
  const { overview, isError, reload, changeFilter } = useTeamRanking();
  const { data: latestTest } = useDatabaseQuery(['latest-team-test'], getLatestTeamTest);
  const refresh = useSyncRefresh();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const isSplit = useLayout() === 'split';
  const width = isSplit ? 'full' : 'content';

  if (isError || !overview || overview.selectedOption.athleteCount === 0) {
    return (
      <ScreenLayout
        width={width}
        isScrollable={isError || overview !== undefined}
        header={<TabHeader title="Team" subtitle="Rank your squad and test it in one go" />}
        refresh={refresh}
      >
        {isError && <ErrorView title="The team didn’t load" onRetry={reload} />}
        {!isError && (overview ? <EmptyRoster /> : <LoadingRows rowCount={7} rowHeight={58} />)}
      </ScreenLayout>
    );
  }

  const { team, ownedCount } = overview.selectedOption;
  const { results, measure } = overview.ranking;
  const hasResults = results.some(({ value }) => value !== null);
  const startButton = ownedCount > 0 && latestTest?.status !== 'in_progress' && (
    <ActionButton
      icon="play"
      label="Start team test"
      isCompact={isSplit}
      style={!isSplit && styles.startButton}
      onPress={() => navigation.navigate('TeamTestSetup', { team })}
    />
  );

  return (
    <ScreenLayout
      width={width}
      isScrollable={false}
      header={
        <TabHeader
          title="Team"
          subtitle={formatRankingSummary(results, measure, formatter)}
          actions={
            <>
              <TeamActions team={team} latestTest={latestTest} />
              {isSplit && startButton}
            </>
          }
        />
      }
    >
      <RankingList
        results={hasResults ? results : []}
        measure={measure}
        header={
          <>
            <UnfinishedTeamTestBanner />
            <RankingFilters {...overview} onChange={changeFilter} />
          </>
        }
        getPressHandler={({ athleteId }) =>
          () =>
            navigation.navigate('AthleteDetail', { athleteId })
          }
        ListEmptyComponent={<EmptyRanking measure={measure} />}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.onRefresh}
            tintColor={colors.primary}
          />
        }
      />
      {!isSplit && startButton}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ startButton: { marginBottom: spacing.md } });
