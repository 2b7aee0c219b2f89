import { useNavigation } from '@react-navigation/native';

import { ExportButton } from '@/components/export/export-button';
import { IconButton } from '@/components/ui';
import type { TeamTest } from '@/lib/database/schema/team-tests';

type TeamActionsProps = { team: string | null; latestTest: TeamTest | null | undefined };

/** The buttons of the Team tab's header. */
export function TeamActions({ team, latestTest }: TeamActionsProps) {
  const navigation = useNavigation();

  return (
    <>
      {latestTest?.status === 'completed' && (
        <IconButton
          icon="time-outline"
          label="Last team test"
          onPress={() => navigation.navigate('TeamTestSummary', { teamTestId: latestTest.id })}
        />
      )}
      <ExportButton
        scope={team === null ? { kind: 'all' } : { kind: 'team', team }}
        subtitle={team ?? 'All athletes'}
      />
    </>
  );
}
