import type { ReactNode } from 'react';

import { LoadingScreen } from '@/components/ui';
import { useAthlete } from '@/hooks/athletes/use-athlete';
import { useRemovalMessage } from '@/hooks/athletes/use-removal-message';
import { useCloseWithToast } from '@/hooks/use-close-with-toast';
import type { Athlete } from '@/lib/records';

type AthleteLoaderProps = { athleteId: string; children: (athlete: Athlete) => ReactNode };

/** The loading and error states of a stack screen about one athlete, which closes on removal. */
export function AthleteLoader({ athleteId, children }: AthleteLoaderProps) {
  const { data: athlete, isError, refetch } = useAthlete(athleteId);
  useCloseWithToast(athlete === null, 'caution', useRemovalMessage(athlete));

  if (athlete) return children(athlete);
  return (
    <LoadingScreen
      title="Athlete"
      isError={isError}
      errorTitle="The athlete didn’t load"
      onRetry={refetch}
      rowCount={3}
      rowHeight={148}
    />
  );
}
