import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RankingHeading, RankingRow } from '@/components/team/ranking-row';
import { AppText, VirtualList } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { NORMAL_RANGE_NOTE } from '@/lib/metrics/normal-range';
import type { Ranked, RankingMeasure } from '@/lib/team/ranking';

type RankingListProps<Result> = Pick<
  FlashListProps<Result>,
  'refreshControl' | 'ListEmptyComponent'
> & {
  results: readonly Result[];
  measure: RankingMeasure;
  /** Scrolls with the rows. */
  header: ReactNode;
  /** Returns undefined for a row that opens nothing. */
  getPressHandler: (result: Result) => (() => void) | undefined;
};

/** For a `ScreenLayout` that does not scroll. */
export function RankingList<Result extends Ranked>({
  results,
  measure,
  header,
  getPressHandler,
  ...listProps
}: RankingListProps<Result>) {
  const hasRows = results.length > 0;

  return (
    <View style={styles.list}>
      <VirtualList
        {...listProps}
        data={results}
        keyExtractor={({ athleteId }) => athleteId}
        renderItem={({ item, index }) => (
          <RankingRow
            result={item}
            measure={measure}
            isLast={index === results.length - 1}
            onPress={getPressHandler(item)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {hasRows && <RankingHeading measure={measure} />}
          </View>
        }
        ListFooterComponent={
          hasRows ? (
            <AppText variant="footnote" color="textTertiary" style={styles.note}>
              Dot: the result. Shaded: the athlete’s normal range. {NORMAL_RANGE_NOTE}
            </AppText>
          ) : null
        }
        // When enabled, it follows a row to its new rank after a change of measure.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list reaches through the screen margins, so that a row of chips is not clipped by them.
  list: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.md },
  note: { paddingTop: spacing.md },
});
