import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueueRow } from '@/components/team/queue-row';
import { SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { TeamTest } from '@/lib/database/schema/team-tests';
import type { Standing } from '@/lib/team/standings';
import { getTurnNumber } from '@/lib/team/turns';

type QueueListProps = {
  test: TeamTest;
  /** Everyone except the current athlete. */
  standings: Standing[];
  /** Scrolls with the rows. */
  header: ReactNode;
  onSelect: (athleteId: string) => void;
};

export function QueueList({ test, standings, header, onSelect }: QueueListProps) {
  const listRef = useRef<FlashListRef<Standing>>(null);
  const turnNumber = getTurnNumber(test);

  // Each turn starts with the header in view.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [test]);

  return (
    <FlashList
      ref={listRef}
      data={standings}
      keyExtractor={({ athleteId }) => athleteId}
      renderItem={({ item, index }) => (
        <QueueRow
          standing={item}
          number={turnNumber + index + 1}
          isFirst={index === 0}
          isLast={index === standings.length - 1}
          onPress={() => onSelect(item.athleteId)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {standings.length > 0 && (
            <SectionHeader
              title="Queue"
              detail={`${test.queue.length - 1} waiting · Tap a name to call it`}
            />
          )}
        </View>
      }
      // When enabled, it scrolls the header out of view as the rows move up.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  content: { paddingBottom: spacing.lg },
});
