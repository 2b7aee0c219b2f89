import { useState } from 'react';

import { showToast } from '@/components/ui';
import { useServices } from '@/context/services-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { importAthletes } from '@/lib/database/roster-import';
import { formatCount } from '@/lib/format/text';
import type { AthleteProfile } from '@/lib/records';

type RosterImport = {
  importProfiles(profiles: AthleteProfile[]): void;
  /** Null unless the import is running. */
  progress: { athleteCount: number; fraction: number } | null;
};

/** Stores every profile in one transaction, or none. */
export function useRosterImport(onImported: () => void): RosterImport {
  const { haptics } = useServices();
  const [progress, setProgress] = useState<RosterImport['progress']>(null);

  const { run, isRunning } = useDatabaseMutation(
    async (transaction, profiles: AthleteProfile[]) => {
      const athleteCount = profiles.length;
      setProgress({ athleteCount, fraction: 0 });
      await importAthletes(transaction, profiles, (fraction) =>
        setProgress({ athleteCount, fraction }),
      );
      return athleteCount;
    },
    {
      errorMessage: 'No athletes were imported. Your preview is still here, so try again.',
      onSuccess(athleteCount) {
        haptics.play('success');
        showToast({
          tone: 'positive',
          message: `${formatCount(athleteCount, 'athlete')} imported`,
        });
        onImported();
      },
    },
  );

  return { importProfiles: run, progress: isRunning ? progress : null };
}
