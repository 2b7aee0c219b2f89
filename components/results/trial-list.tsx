import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrialTableHeader } from '@/components/recording/trial-cells';
import { TrialRow } from '@/components/recording/trial-row';
import { TrialStatistics } from '@/components/results/trial-statistics';
import { AppText, PanelRow, SectionHeader, VirtualList } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCorrectTrial } from '@/hooks/results/use-session-corrections';
import { useIsFirstRender } from '@/hooks/use-is-first-render';
import type { Trial } from '@/lib/records';
import { listTrialItems, type TrialListItem } from '@/lib/report/trial-list-items';

type TrialListProps = {
  trials: readonly Trial[];
  isCorrectable: boolean;
  /** Scrolls with the rows. */
  header?: ReactElement;
};

export function TrialList({ trials, isCorrectable, header }: TrialListProps) {
  const items = useMemo(() => listTrialItems(trials), [trials]);
  // The header fills the first screenful, so it shows before the rows are rendered.
  const renderedItems = useIsFirstRender() && header ? [] : items;
  const correction = useCorrectTrial();

  function createHandler(trial: Trial, discarded: boolean) {
    return isCorrectable ? () => correction.run({ trial, discarded }) : undefined;
  }

  function renderItem({ item, index }: { item: TrialListItem; index: number }) {
    switch (item.type) {
      case 'group':
        return (
          <View style={[styles.group, (index > 0 || header) && styles.laterGroup]}>
            <SectionHeader
              title={`${item.name} · trials`}
              detail={`${item.countedCount} of ${item.trialCount} counted`}
            />
            <PanelRow isFirst isLast={false}>
              <TrialTableHeader />
            </PanelRow>
          </View>
        );
      case 'set':
        return (
          <PanelRow isFirst={false} isLast={false} style={styles.set}>
            <AppText variant="overline" color="textSecondary" role="heading">
              Set {item.number}
            </AppText>
          </PanelRow>
        );
      case 'trial':
        return (
          <PanelRow isFirst={false} isLast={false}>
            <TrialRow
              trial={item.trial}
              number={item.number}
              isSuspect={item.isSuspect}
              onDiscard={createHandler(item.trial, true)}
              onRestore={createHandler(item.trial, false)}
            />
          </PanelRow>
        );
      case 'statistics':
        return <TrialStatistics groupName={item.name} trials={item.trials} />;
    }
  }

  return (
    <VirtualList
      data={renderedItems}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  group: { gap: spacing.md },
  laterGroup: { paddingTop: spacing.md },
  set: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
