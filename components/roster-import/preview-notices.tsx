import { ActionButton, ButtonRow, Notice } from '@/components/ui';
import type { RosterPreview } from '@/hooks/roster-import/use-roster-preview';
import { getColumnTitle, hasNameColumn } from '@/lib/csv/roster-columns';
import { FORMAT_LABELS } from '@/lib/csv/roster-fields';
import type { PreviewRow } from '@/lib/csv/roster-preview';
import { formatCount } from '@/lib/format/text';

type PreviewNoticesProps = { preview: RosterPreview; rows: PreviewRow[]; onAddMasses: () => void };

/** What the assessor must decide about the columns and, once that is settled, about the rows. */
export function PreviewNotices({ preview, rows, onAddMasses }: PreviewNoticesProps) {
  if (!hasNameColumn(preview.columns)) {
    return (
      <Notice
        tone="caution"
        title="Which column holds the names?"
        message="No heading says so. Tap each column below and choose what it holds."
      />
    );
  }

  if (!preview.areColumnsSettled) {
    return preview.columns.map(
      (column) =>
        column.question && (
          <Notice
            key={column.index}
            tone="caution"
            icon="help-circle"
            title={getColumnTitle(column)}
            message={column.question.text}
          >
            <ButtonRow>
              {column.question.options.map((format) => (
                <ActionButton
                  key={format}
                  isCompact
                  variant="outlined"
                  label={FORMAT_LABELS[format]}
                  onPress={() => preview.setFormat(column.index, format)}
                />
              ))}
            </ButtonRow>
          </Notice>
        ),
    );
  }

  const countRows = (status: PreviewRow['status']) =>
    rows.filter((row) => row.status === status).length;
  const [readyCount, skippedCount] = [countRows('ready'), countRows('skipped')];
  const [missingMassCount, invalidCount] = [countRows('needsMass'), countRows('invalid')];

  if (skippedCount === rows.length) {
    return <Notice title="Nothing new" message="You already have every athlete on this list." />;
  }
  if (missingMassCount + invalidCount === 0) {
    return (
      <Notice
        tone="positive"
        title={`${formatCount(readyCount, 'athlete')} ready`}
        message={
          skippedCount > 0 ? `${formatCount(skippedCount, 'duplicate')} skipped.` : undefined
        }
      />
    );
  }
  return (
    <>
      {missingMassCount > 0 && (
        <Notice
          tone="caution"
          message={`${formatCount(missingMassCount, 'athlete needs', 'athletes need')} a body mass`}
          action={{ label: 'Fill in', onPress: onAddMasses }}
        />
      )}
      {invalidCount > 0 && (
        <Notice
          tone="critical"
          message={`${formatCount(invalidCount, 'row')} can’t be imported. See why under To fix.`}
        />
      )}
    </>
  );
}
