import { ActionBar, ActionButton } from '@/components/ui';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { enqueueReportEmail } from '@/lib/database/report-emails';
import type { TeamTestSummary } from '@/lib/database/team-test-summary';
import { formatCount } from '@/lib/format/text';
import { listUnsentReports } from '@/lib/team/report-recipients';

type SummaryActionsProps = { summary: TeamTestSummary; onDone: () => void };

export function SummaryActions({ summary, onDone }: SummaryActionsProps) {
  const unsentReports = listUnsentReports(summary);
  const hasUnsentReports = unsentReports.length > 0;
  const emailReports = useDatabaseMutation(
    async (transaction) => {
      for (const report of unsentReports) {
        await enqueueReportEmail(transaction, { ...report, includesNotes: false });
      }
    },
    { errorMessage: 'No report was e-mailed. Try again.' },
  );

  return (
    <ActionBar>
      <ActionButton
        variant={hasUnsentReports ? 'outlined' : 'filled'}
        icon="checkmark"
        label="Done"
        onPress={onDone}
      />
      {hasUnsentReports && (
        <ActionButton
          icon="mail-outline"
          label={`E-mail ${formatCount(unsentReports.length, 'report')}`}
          isBusy={emailReports.isRunning}
          onPress={emailReports.run}
        />
      )}
    </ActionBar>
  );
}
