import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { attachUnits } from '@/lib/format/text';

type ReportParagraphProps = { text: string; provisionalNote?: string | null };

export function ReportParagraph({ text, provisionalNote }: ReportParagraphProps) {
  return (
    <>
      <AppText variant="small" color="textSecondary">
        {attachUnits(text)}
      </AppText>
      {provisionalNote && (
        <View style={styles.note}>
          <Icon name="alert-circle-outline" size={18} color="caution" />
          <AppText variant="small" color="caution" style={styles.noteText}>
            {provisionalNote}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.xs },
  noteText: { flex: 1 },
});
