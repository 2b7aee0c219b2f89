import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';

const COLLAPSED_LINE_COUNT = 3;
const COLLAPSED_LENGTH = 140;

type AthleteNotesProps = { notes: string };

export function AthleteNotes({ notes }: AthleteNotesProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = notes.length > COLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View style={styles.notes}>
      <AppText
        variant="small"
        color="textSecondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {notes}
      </AppText>
      {isLong && (
        <ActionButton
          variant="text"
          label={isExpanded ? 'Show less' : 'Show all notes'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginBottom: -spacing.sm },
});
