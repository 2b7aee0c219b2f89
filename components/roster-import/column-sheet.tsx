import { StyleSheet, View } from 'react-native';

import { ActionButton, BottomSheet, ChoiceChip, Field, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getColumnTitle, type RosterColumn } from '@/lib/csv/roster-columns';
import {
  FIELD_FORMATS,
  FIELD_LABELS,
  FORMAT_LABELS,
  type ColumnFormat,
  type RosterField,
} from '@/lib/csv/roster-fields';

const FIELD_OPTIONS = [...(Object.keys(FIELD_LABELS) as RosterField[]), null];

type ColumnSheetProps = {
  column: RosterColumn;
  onChangeField: (field: RosterField | null) => void;
  onChangeFormat: (format: ColumnFormat) => void;
  onClose: () => void;
};

export function ColumnSheet({ column, onChangeField, onChangeFormat, onClose }: ColumnSheetProps) {
  const formats = column.field && FIELD_FORMATS[column.field];

  return (
    <BottomSheet
      isVisible
      title={getColumnTitle(column)}
      subtitle={column.example === '' ? 'This column is empty' : `First value: ${column.example}`}
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={onClose} />}
    >
      <Field label="This column holds">
        <View role="radiogroup" aria-label="This column holds" style={styles.fields}>
          {FIELD_OPTIONS.map((field) => (
            <ChoiceChip
              key={field ?? 'none'}
              label={field === null ? 'Don’t import' : FIELD_LABELS[field]}
              isSelected={field === column.field}
              onPress={() => field !== column.field && onChangeField(field)}
            />
          ))}
        </View>
      </Field>
      {formats && (
        <Field label="Read as">
          <SegmentedControl
            label="Read as"
            options={formats.map((value) => ({ value, label: FORMAT_LABELS[value] }))}
            value={column.format}
            onChange={onChangeFormat}
          />
        </Field>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
