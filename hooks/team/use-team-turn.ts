import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/components/ui';
import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { useSetting } from '@/context/settings-context';
import { useAction } from '@/hooks/use-action';
import { isTurnStale, openTurn, type TeamTurn } from '@/lib/database/team-turns';
import type { Recorder } from '@/lib/recording/recorder';
import { getTurnAnnouncement } from '@/lib/team/turn-announcement';
import type { TurnChange } from '@/lib/team/turns';

type TeamTurnState = { turn: TeamTurn; changeTurn(change: TurnChange): void };

/** Points `recorder` at a turn once it is committed. `onLastTurn` runs when none would follow. */
export function useTeamTurn(
  recorder: Recorder,
  firstTurn: TeamTurn,
  onLastTurn: () => void,
): TeamTurnState {
  const database = useDatabase();
  const announce = useAnnouncer();
  const [turn, setTurn] = useState(firstTurn);

  const { run } = useAction(
    async (change: TurnChange | undefined) => {
      // `openTurn` deletes a session without stored trials, so none may still be pending.
      await recorder.saveTrials();
      const nextTurn = await database.write((transaction) =>
        openTurn(transaction, turn.test.id, change),
      );
      if (!nextTurn) return onLastTurn();
      recorder.setTarget(nextTurn.target);
      setTurn(nextTurn);
      announce(getTurnAnnouncement(nextTurn, turn));
    },
    { errorMessage: 'The athlete wasn’t changed. Try again.' },
  );

  const announceFirstTurn = useEffectEvent(() => announce(getTurnAnnouncement(firstTurn)));
  useEffect(() => announceFirstTurn(), []);

  const reopenIfStale = useEffectEvent(async () => {
    if (!(await database.read((reader) => isTurnStale(reader, turn)))) return;
    showToast({
      tone: 'caution',
      message: 'Another device deleted an athlete or ended a session.',
    });
    run(undefined);
  });
  useEffect(
    () =>
      database.subscribe((origin) => {
        if (origin !== 'sync') return;
        // The next sync repeats the check.
        reopenIfStale().catch((error: unknown) => console.warn('Turn check failed', error));
      }),
    [database],
  );

  return { turn, changeTurn: run };
}

function useAnnouncer(): (text: string) => void {
  const { speech } = useServices();
  const isVoiceEnabled = useSetting('isVoiceEnabled');
  return (text) => {
    AccessibilityInfo.announceForAccessibility(text);
    if (isVoiceEnabled) speech.speak(text);
  };
}
