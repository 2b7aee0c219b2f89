import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueueRow } from '@/components/team/queue-row';
import { ActionButton, AppText, SectionHeader, VirtualList } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { TeamTest } from '@/lib/database/schema/team-tests';
import type { Standing } from '@/lib/team/standings';
import { getTurnNumber } from '@/lib/team/turns';

type QueueListProps = {
  test: TeamTest;
  /** Everyone except the current athlete and the next. */
  standings: Standing[];
  /** Scrolls with the rows. */
  header: ReactNode;
  onSelect: (athleteId: string) => void;
  onEnd: () => void;
};

export function QueueList({ test, standings, header, onSelect, onEnd }: QueueListProps) {
  const listRef = useRef<FlashListRef<Standing>>(null);

  // Each turn starts with the header in view.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [test]);

  return (
    <VirtualList
      ref={listRef}
      data={standings}
      keyExtractor={({ athleteId }) => athleteId}
      renderItem={({ item, index }) => (
        <QueueRow
          standing={item}
          number={getTurnNumber(test) + test.queue.indexOf(item.athleteId)}
          isFirst={index === 0}
          isLast={index === standings.length - 1}
          onPress={() => onSelect(item.athleteId)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionHeader
            title={`Queue · ${test.queue.length - 1} waiting`}
            style={styles.section}
            trailing={<ActionButton variant="text" label="End test" onPress={onEnd} />}
          />
        </View>
      }
      ListFooterComponent={
        standings.length > 0 ? (
          <AppText variant="footnote" color="textTertiary" style={styles.hint}>
            Tap a name to call that athlete now.
          </AppText>
        ) : null
      }
      // When enabled, it scrolls the header out of view as the rows move up.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  section: { marginTop: -spacing.sm, marginBottom: 0 },
  hint: { paddingTop: spacing.md },
  content: { paddingBottom: spacing.lg },
});
