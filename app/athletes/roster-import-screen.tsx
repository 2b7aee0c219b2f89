import { useState } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { PreviewStep } from '@/components/roster-import/preview-step';
import { SourceStep } from '@/components/roster-import/source-step';
import { useRosterSource } from '@/hooks/roster-import/use-roster-source';
import type { RosterTable } from '@/lib/csv/roster-table';

export function RosterImportScreen({ navigation }: StackScreenProps<'RosterImport'>) {
  const loader = useRosterSource();
  const [selectedTable, setSelectedTable] = useState<RosterTable | null>(null);
  const { source } = loader;
  if (!source) return <SourceStep loader={loader} onClose={navigation.goBack} />;

  const table = source.tables.find((candidate) => candidate === selectedTable) ?? source.tables[0];
  return (
    <PreviewStep
      key={table.sheetName}
      source={source}
      table={table}
      onSelectTable={setSelectedTable}
      onChangeSource={loader.clear}
      onClose={navigation.goBack}
    />
  );
}
