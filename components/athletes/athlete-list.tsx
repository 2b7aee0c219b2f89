import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, RefreshControl, StyleSheet, View } from 'react-native';

import { AthleteRow } from '@/components/athletes/athlete-row';
import { EmptyRoster } from '@/components/athletes/empty-roster';
import { NoMatchView } from '@/components/athletes/no-match-view';
import { OwnershipChips } from '@/components/athletes/ownership-chips';
import { AccountBanner } from '@/components/auth/account-banner';
import { UnfinishedSessionBanner } from '@/components/recording/unfinished-session-banner';
import { UnfinishedTeamTestBanner } from '@/components/team/unfinished-team-test-banner';
import {
  ErrorView,
  LoadingRows,
  SearchField,
  SectionHeader,
  useBottomInset,
  VirtualList,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSetting } from '@/context/settings-context';
import { useTheme } from '@/context/theme-context';
import { useAthleteSummaries } from '@/hooks/athletes/use-athlete-list';
import { useSyncRefresh } from '@/hooks/sync/use-sync-refresh';
import { useIsCompact } from '@/hooks/use-is-compact';
import type { AthleteFilter, AthleteSummary } from '@/lib/database/athlete-list';

const NO_FILTER: AthleteFilter = { searchText: '', ownership: 'all' };

type AthleteListProps = {
  isRosterEmpty: boolean;
  selectedAthleteId: string | null;
  onOpenAthlete: (athleteId: string) => void;
};

export function AthleteList({ isRosterEmpty, selectedAthleteId, onOpenAthlete }: AthleteListProps) {
  const listRef = useRef<FlashListRef<AthleteSummary>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const { rows, isError, loadNextPage, reload } = useAthleteSummaries(filter);
  const refresh = useSyncRefresh();
  const heightUnit = useSetting('heightUnit');
  const { colors } = useTheme();
  const paddingBottom = useBottomInset() + spacing.lg;
  const isCompact = useIsCompact();
  const athletes = isError ? [] : (rows ?? []);

  // Stable, so that a keystroke renders no row until its results arrive.
  const renderRow = useCallback<ListRenderItem<AthleteSummary>>(
    ({ item, index }) => (
      <AthleteRow
        athlete={item}
        isFirst={index === 0}
        isLast={index === athletes.length - 1}
        isSelected={item.id === selectedAthleteId}
        isCompact={isCompact}
        onPress={onOpenAthlete}
      />
    ),
    [athletes.length, selectedAthleteId, isCompact, onOpenAthlete],
  );

  function changeFilter(changes: Partial<AthleteFilter>) {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderEmptyState() {
    if (isError) return <ErrorView title="The athletes didn’t load" onRetry={reload} />;
    if (isRosterEmpty) return <EmptyRoster />;
    if (!rows || filter === NO_FILTER) return <LoadingRows rowCount={6} />;
    return <NoMatchView filter={filter} onClear={() => setFilter(NO_FILTER)} />;
  }

  return (
    <>
      {!isRosterEmpty && (
        <View style={styles.search}>
          <SearchField
            label="Search athletes"
            value={filter.searchText}
            onChangeText={(searchText) => changeFilter({ searchText })}
          />
        </View>
      )}
      <VirtualList
        ref={listRef}
        data={athletes}
        keyExtractor={(athlete) => athlete.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <UnfinishedTeamTestBanner />
            <UnfinishedSessionBanner />
            <AccountBanner />
            {!isRosterEmpty && (
              <OwnershipChips
                filter={filter}
                onChange={(ownership) => changeFilter({ ownership })}
              />
            )}
            {athletes.length > 0 && (
              <SectionHeader title="By name" detail={`Latest CMJ, ${heightUnit}`} />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        // When enabled, it scrolls the first results of a new search out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.onRefresh}
            tintColor={colors.primary}
          />
        }
        contentContainerStyle={{
          flexGrow: isRosterEmpty ? 1 : 0,
          paddingHorizontal: spacing.lg,
          paddingBottom,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
