import { useState } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { RedoButton } from '@/components/recording/redo-button';
import { SessionLayout } from '@/components/recording/session-layout';
import { NextTurnButton } from '@/components/team/next-turn-button';
import { TeamTestBody } from '@/components/team/team-test-body';
import { ConfirmDialog, LoadingScreen } from '@/components/ui';
import { useDatabase } from '@/context/database-context';
import { useRecorder } from '@/hooks/recording/use-recorder';
import { useSessionExit } from '@/hooks/recording/use-session-exit';
import { useTeamTurn } from '@/hooks/team/use-team-turn';
import { useCloseWithToast } from '@/hooks/use-close-with-toast';
import { useResource } from '@/hooks/use-resource';
import { endTeamTest } from '@/lib/database/team-tests';
import { resumeTeamTest, type TeamRecording } from '@/lib/database/team-turns';
import { formatTeamTestSubtitle } from '@/lib/team/protocols';

const TITLE = 'Team test';

const LEAVE_TEXTS = {
  title: 'Leave this team test?',
  finish: 'Skip who is left and open the summary.',
  later: 'Resume it from the Team tab.',
  abandon: 'Its sessions stay in the history, but not in trends.',
};

export function TeamTestScreen({ route }: StackScreenProps<'TeamTest'>) {
  const database = useDatabase();
  const recording = useResource(() =>
    database.write((transaction) => resumeTeamTest(transaction, route.params.teamTestId)),
  );
  useCloseWithToast(
    recording.status === 'ready' && recording.value === null,
    'caution',
    'No athlete is left to test, so the team test has ended.',
  );

  if (recording.status === 'ready' && recording.value) return <TeamTest {...recording.value} />;
  return (
    <LoadingScreen
      title={TITLE}
      isError={recording.status === 'failed'}
      onRetry={recording.retry}
      rowHeight={104}
    />
  );
}

function TeamTest({ turn: firstTurn, personalBests, earlierHeights }: TeamRecording) {
  const teamTestId = firstTurn.test.id;
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);
  const confirmFinish = () => setIsConfirmingFinish(true);
  const recorder = useRecorder({
    target: firstTurn.target,
    trials: firstTurn.trials,
    personalBests,
  });
  const { turn, changeTurn } = useTeamTurn(recorder, firstTurn, confirmFinish);
  const exit = useSessionExit(recorder, {
    endRecording: (transaction, status) => endTeamTest(transaction, teamTestId, status),
    resultRoute: { name: 'TeamTestSummary', params: { teamTestId } },
  });

  function finishTest() {
    setIsConfirmingFinish(false);
    exit.end('completed');
  }

  return (
    <>
      <SessionLayout
        title={TITLE}
        subtitle={formatTeamTestSubtitle(turn.test)}
        leaveTexts={LEAVE_TEXTS}
        recorder={recorder}
        exit={exit}
        isScrollable={false}
        actions={
          <>
            <RedoButton recorder={recorder} />
            <NextTurnButton
              recorder={recorder}
              test={turn.test}
              isFinishing={exit.isEnding}
              onNext={() => changeTurn({ type: 'next' })}
              onFinish={finishTest}
            />
          </>
        }
      >
        <TeamTestBody
          recorder={recorder}
          turn={turn}
          earlierHeights={earlierHeights}
          onChange={changeTurn}
          onEnd={confirmFinish}
        />
      </SessionLayout>
      <ConfirmDialog
        isVisible={isConfirmingFinish}
        title="Finish the team test?"
        message="The summary uses the jumps recorded so far. A finished test cannot be resumed."
        confirmLabel="Finish"
        onConfirm={finishTest}
        onCancel={() => setIsConfirmingFinish(false)}
      />
    </>
  );
}
