import { useState } from 'react';

import { useIsOwner } from '@/hooks/use-is-owner';
import type { Athlete } from '@/lib/records';

/** The notice for when `athlete` becomes null, written from the last value that it had. */
export function useRemovalMessage(athlete: Athlete | null | undefined): string {
  const [lastAthlete, setLastAthlete] = useState(athlete);
  if (athlete && athlete !== lastAthlete) setLastAthlete(athlete);
  const isOwner = useIsOwner(lastAthlete);

  if (!lastAthlete) return 'This athlete is no longer available';
  return `${lastAthlete.name} ${isOwner ? 'was deleted' : 'is no longer shared with you'}`;
}
