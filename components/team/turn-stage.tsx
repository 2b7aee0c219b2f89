import { useStore } from 'zustand';

import { GuidedTrials } from '@/components/recording/guided-trials';
import { JumpReadout } from '@/components/recording/jump-readout';
import { StepGuide } from '@/components/recording/step-guide';
import { StepProgress } from '@/components/recording/step-progress';
import { CurrentAthlete } from '@/components/team/current-athlete';
import { HeldJumpNotice } from '@/components/team/held-jump-notice';
import { TurnButtons } from '@/components/team/turn-buttons';
import { useLayout } from '@/hooks/use-layout';
import type { TeamTurn } from '@/lib/database/team-turns';
import { GESTURE_NAMES, SMART_GESTURES } from '@/lib/gestures';
import type { Recorder } from '@/lib/recording/recorder';
import { getStepStates } from '@/lib/recording/smart-steps';
import { getStepGesture } from '@/lib/team/protocols';
import { listStandings, type EarlierHeights } from '@/lib/team/standings';
import {
  countPresentAthletes,
  getTurnNumber,
  isSmartStepStart,
  type TurnChange,
} from '@/lib/team/turns';

export type TurnStageProps = {
  recorder: Recorder;
  turn: TeamTurn;
  earlierHeights: EarlierHeights;
  onChange: (change: TurnChange) => void;
};

/** The current athlete and their jumps. It is the only part that renders on a landing. */
export function TurnStage({ recorder, turn, earlierHeights, onChange }: TurnStageProps) {
  const trials = useStore(recorder.store, (state) => state.trials);
  const isSplit = useLayout() === 'split';
  const { test, target } = turn;
  const [standing] = listStandings(turn, trials, earlierHeights);
  if (!standing) return null;

  const isSmart = test.protocol === 'smart';
  const gesture = getStepGesture(test.protocol, test.stepIndex);
  const position = `Athlete ${getTurnNumber(test)} of ${countPresentAthletes(test)}`;
  const sessionTrials = trials.filter(({ sessionId }) => sessionId === target.session.id);
  const hasResult = standing.bestHeightCm !== null;
  // The split layout has the guide beside the readout.
  const showsGuide = !isSplit && !hasResult && isSmartStepStart(test);

  return (
    <>
      {isSmart && (
        <StepProgress
          steps={getStepStates(sessionTrials, gesture)}
          onSelect={(step) =>
            onChange({ type: 'selectStep', stepIndex: SMART_GESTURES.indexOf(step) })
          }
        />
      )}
      <CurrentAthlete
        standing={standing}
        overline={isSmart ? `${GESTURE_NAMES[gesture]} · ${position}` : position}
      />
      {showsGuide ? <StepGuide gesture={gesture} /> : <JumpReadout recorder={recorder} />}
      <GuidedTrials recorder={recorder} />
      <HeldJumpNotice recorder={recorder} />
      <TurnButtons test={test} hasResult={hasResult} onChange={onChange} />
    </>
  );
}
