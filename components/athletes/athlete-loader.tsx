import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ErrorView, LoadingRows, ScreenLayout, StackHeader } from '@/components/ui';
import { useAthlete } from '@/hooks/use-athlete';
import { useCloseWhenRemoved } from '@/hooks/use-close-when-removed';
import { useRemovalMessage } from '@/hooks/use-removal-message';
import type { Athlete } from '@/lib/records';

type AthleteLoaderProps = { athleteId: string; children: (athlete: Athlete) => ReactNode };

/** The loading and error states of a stack screen about one athlete, which closes on removal. */
export function AthleteLoader({ athleteId, children }: AthleteLoaderProps) {
  const navigation = useNavigation();
  const { data: athlete, isError, refetch } = useAthlete(athleteId);
  useCloseWhenRemoved(athlete === null, useRemovalMessage(athlete));

  if (athlete) return children(athlete);
  return (
    <ScreenLayout isScrollable={isError} header={<StackHeader title="Athlete" onBack={navigation.goBack} />}>
      {isError ? (
        <ErrorView title="The athlete didn’t load" onRetry={refetch} />
      ) : (
        <LoadingRows rowCount={3} rowHeight={148} />
      )}
    </ScreenLayout>
  );
}
