import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrialTableHeader } from '@/components/recording/trial-cells';
import { TrialRow } from '@/components/recording/trial-row';
import { AppText, PanelRow, VirtualList } from '@/components/ui';
import { spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import { useTrialDiscard } from '@/hooks/recording/use-trial-discard';
import { formatCount } from '@/lib/format/text';
import type { Recorder, RecorderState } from '@/lib/recording/recorder';
import { listTableItems, type TableItem } from '@/lib/recording/table-items';

/** New rows enter at the top and must push the others down. */
const CONTENT_POSITION = { disabled: true };

type LiveTrialTableProps = {
  recorder: Recorder;
  state: RecorderState;
  /** Scrolls with the rows. */
  header?: ReactNode;
};

export const LiveTrialTable = memo(function LiveTrialTable({
  recorder,
  state: { trials, target, unsavedTrialIds },
  header,
}: LiveTrialTableProps) {
  const styles = useStyles(createStyles);
  const { discardWithUndo, restore } = useTrialDiscard(recorder);
  const items = listTableItems(trials, target.setIndex);

  function renderItem({ item, index }: { item: TableItem; index: number }) {
    return (
      <PanelRow isFirst={false} isLast={index === items.length - 1}>
        {item.type === 'set' ? (
          <AppText variant="overline" color="textSecondary" role="heading" style={styles.setName}>
            {item.name} · {formatCount(item.trialCount, 'jump')}
          </AppText>
        ) : (
          <TrialRow
            trial={item.trial}
            number={item.number}
            isSuspect={item.isSuspect}
            isUnsaved={unsavedTrialIds.includes(item.trial.id)}
            isHighlighted={index === 0}
            onDiscard={discardWithUndo}
            onRestore={restore}
          />
        )}
      </PanelRow>
    );
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <PanelRow isFirst isLast={false}>
            <TrialTableHeader />
          </PanelRow>
        </View>
      }
      ListEmptyComponent={
        <PanelRow isFirst={false} isLast>
          <AppText variant="small" color="textTertiary" align="center" style={styles.emptyMessage}>
            Each landing adds a row here.
          </AppText>
        </PanelRow>
      }
    />
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    header: { gap: spacing.sm },
    setName: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      backgroundColor: colors.controlFill,
    },
    emptyMessage: { padding: spacing.md },
  });
