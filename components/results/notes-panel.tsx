import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, Panel } from '@/components/ui';
import { spacing } from '@/constants/theme';

type NotesPanelProps = {
  notes: string | null;
  /** Absent when the session is read-only. */
  onEdit?: () => void;
};

export function NotesPanel({ notes, onEdit }: NotesPanelProps) {
  if (!notes && !onEdit) return null;

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="overline" color="textTertiary" role="heading">
          Notes
        </AppText>
        {onEdit && (
          <ActionButton
            variant="text"
            icon="pencil"
            label="Edit"
            aria-label="Edit notes"
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </View>
      <AppText color={notes ? 'textPrimary' : 'textTertiary'}>{notes || 'No notes yet.'}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  editButton: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
