import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  Avatar,
  Icon,
  ListItem,
  PanelRow,
  SectionHeader,
  VirtualList,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { TeamMember } from '@/lib/database/teams';
import { joinDetails } from '@/lib/format/text';

type ParticipantPickerProps = {
  members: TeamMember[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  /** Scrolls with the rows. */
  header: ReactNode;
};

export function ParticipantPicker({
  members,
  selectedIds,
  onChange,
  header,
}: ParticipantPickerProps) {
  const formatter = useFormatter();
  const isAllSelected = members.every(({ id }) => selectedIds.includes(id));

  function renderMember({ id, name, team, massKg }: TeamMember, index: number) {
    const isSelected = selectedIds.includes(id);
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    return (
      <PanelRow isFirst={index === 0} isLast={index === members.length - 1}>
        <ListItem
          role="checkbox"
          aria-label={name}
          aria-checked={isSelected}
          title={name}
          subtitle={joinDetails([team, `${formatter.formatBodyMeasure(massKg)} kg`])}
          numberOfLines={2}
          leading={<Avatar name={name} />}
          trailing={
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'primary' : 'textTertiary'}
            />
          }
          onPress={() => onChange(isSelected ? otherIds : [...otherIds, id])}
        />
      </PanelRow>
    );
  }

  return (
    <VirtualList
      data={members}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderMember(item, index)}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionHeader
            title={`Athletes · ${selectedIds.length} of ${members.length}`}
            style={styles.section}
            trailing={
              <ActionButton
                variant="text"
                label={isAllSelected ? 'Select none' : 'Select all'}
                onPress={() => onChange(isAllSelected ? [] : members.map(({ id }) => id))}
              />
            }
          />
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  section: { marginTop: -spacing.sm, marginBottom: 0 },
  content: { paddingBottom: spacing.lg },
});
