import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryRow } from '@/components/athletes/history-row';
import { LatestReport } from '@/components/athletes/latest-report';
import { ProfilePanel } from '@/components/athletes/profile-panel';
import { ProgressCharts } from '@/components/athletes/progress-charts';
import { UnfinishedSessionBanner } from '@/components/recording/unfinished-session-banner';
import {
  AppText,
  ErrorView,
  LoadingRows,
  MessageView,
  Notice,
  Pictogram,
  SectionHeader,
  VirtualList,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useIsOwner } from '@/hooks/use-is-owner';
import { usePagedDatabaseQuery } from '@/hooks/use-paged-database-query';
import { getAthleteProgress } from '@/lib/database/athlete-progress';
import { listSessionSummaries } from '@/lib/database/session-history';
import { formatCount } from '@/lib/format/text';
import { NORMAL_RANGE_NOTE } from '@/lib/metrics/normal-range';
import type { Athlete } from '@/lib/records';

type AthleteHistoryProps = { athlete: Athlete; isWide: boolean; bottomInset: number };

/** The scrolling part of Athlete detail: the results and charts, above the list of sessions. */
export function AthleteHistory({ athlete, isWide, bottomInset }: AthleteHistoryProps) {
  const navigation = useNavigation();
  const isOwner = useIsOwner(athlete);
  const progressQuery = useDatabaseQuery(['athlete-progress', athlete.id], (reader) =>
    getAthleteProgress(reader, athlete.id),
  );
  const history = usePagedDatabaseQuery(['session-history', athlete.id], (reader, page) =>
    listSessionSummaries(reader, athlete.id, page),
  );
  const openSession = useCallback(
    (sessionId: string) => navigation.navigate('SessionResult', { sessionId }),
    [navigation],
  );
  const paddingHorizontal = isWide ? spacing.xl : spacing.lg;

  function reload() {
    void progressQuery.refetch();
    history.reload();
  }

  if (progressQuery.isError || history.isError)
    return <ErrorView title="The results didn’t load" onRetry={reload} />;
  const progress = progressQuery.data;
  if (!progress || !history.rows) {
    return (
      <View style={{ paddingHorizontal }}>
        <LoadingRows rowCount={3} rowHeight={148} />
      </View>
    );
  }

  const hasSessions = progress.sessionCount > 0;
  const latestReport = progress.indicators.at(-1);

  return (
    <VirtualList
      data={history.rows}
      keyExtractor={(session) => session.id}
      renderItem={({ item, index }) => (
        <HistoryRow
          session={item}
          isFirst={index === 0}
          isLast={index === progress.sessionCount - 1}
          isWide={isWide}
          onPress={openSession}
        />
      )}
      onEndReached={history.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal, paddingBottom: bottomInset + spacing.lg }}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isOwner && (
            <Notice
              tone="secondary"
              icon="people"
              message={`Shared by ${athlete.ownerName ?? 'a colleague'}`}
            />
          )}
          {!isWide && <UnfinishedSessionBanner athleteId={athlete.id} />}
          <ProfilePanel athlete={athlete} progress={progress} isWide={isWide} />
          {hasSessions && <ProgressCharts progress={progress} screenMargin={paddingHorizontal} />}
          {isWide && latestReport && <LatestReport report={latestReport} />}
          {hasSessions && (
            <SectionHeader title="History" detail={formatCount(progress.sessionCount, 'session')} />
          )}
        </View>
      }
      ListEmptyComponent={
        <MessageView
          illustration={<Pictogram gesture="CMJ" maxWidth={260} />}
          title="No sessions yet"
          message={
            isOwner
              ? 'Start a new session to measure a first jump. Trends and history build up here.'
              : 'Sessions appear here once your colleague records them.'
          }
        />
      }
      ListFooterComponent={
        hasSessions ? (
          <AppText variant="footnote" color="textTertiary" style={styles.note}>
            {NORMAL_RANGE_NOTE}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  note: { paddingTop: spacing.md },
});
