import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ErrorView,
  Field,
  Icon,
  IconTile,
  ListItem,
  Panel,
  ProgressBar,
  SegmentedControl,
  Separator,
  type IconName,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useCsvExport } from '@/hooks/export/use-csv-export';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { ExportKind } from '@/lib/csv/export-csv';
import { countExportRecords, type ExportScope } from '@/lib/database/exports';
import { getDecimalSeparator } from '@/lib/format/decimal-separator';

const FILES: { kind: ExportKind; title: string; description: string; icon: IconName }[] = [
  { kind: 'trials', title: 'Trials', description: 'Every jump, unrounded', icon: 'pulse' },
  {
    kind: 'sessions',
    title: 'Sessions',
    description: 'Heights and indicators',
    icon: 'stats-chart',
  },
  { kind: 'roster', title: 'Roster', description: 'Profiles, ready to import', icon: 'people' },
];

const SEPARATOR_OPTIONS = [
  { value: '.', label: 'Point · 30.7' },
  { value: ',', label: 'Comma · 30,7' },
] as const;

type ExportOptionsProps = { scope: ExportScope; subject: string };

export function ExportOptions({ scope, subject }: ExportOptionsProps) {
  const { locale } = useServices();
  const [decimalSeparator, setDecimalSeparator] = useState(getDecimalSeparator(locale));
  const { exportFile, progress } = useCsvExport({ scope, subject, decimalSeparator });
  const counts = useDatabaseQuery(['export-counts', scope], (reader) =>
    countExportRecords(reader, scope),
  );
  const files = FILES.filter(({ kind }) => kind !== 'roster' || scope.kind !== 'session');

  function getEmptyMessage(kind: ExportKind): string | null {
    if (kind === 'roster') return counts.data?.athleteCount === 0 ? 'No athletes yet' : null;
    return counts.data?.sessionCount === 0 ? 'No sessions yet' : null;
  }

  if (counts.isError) return <ErrorView onRetry={() => void counts.refetch()} />;

  return (
    <>
      <Panel isPadded={false}>
        {files.map(({ kind, title, description, icon }, index) => (
          <Fragment key={kind}>
            {index > 0 && <Separator />}
            <ListItem
              aria-label={`Export ${kind}`}
              title={title}
              subtitle={getEmptyMessage(kind) ?? description}
              leading={<IconTile icon={icon} />}
              trailing={
                progress?.kind === kind ? (
                  <AppText variant="numberSmall">{Math.round(progress.fraction * 100)} %</AppText>
                ) : (
                  <Icon name="share-outline" color="textSecondary" />
                )
              }
              isDisabled={getEmptyMessage(kind) !== null || (!!progress && progress.kind !== kind)}
              onPress={() => exportFile(kind)}
            />
            {progress?.kind === kind && (
              <View style={styles.progress}>
                <ProgressBar label={`Exporting ${kind}`} fraction={progress.fraction} />
              </View>
            )}
          </Fragment>
        ))}
      </Panel>
      <Field label="Decimal mark" hint="Match the computer that will open the CSV file.">
        <SegmentedControl
          label="Decimal mark"
          options={SEPARATOR_OPTIONS}
          value={decimalSeparator}
          onChange={setDecimalSeparator}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
