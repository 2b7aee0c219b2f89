import { ActionButton, ButtonRow } from '@/components/ui';
import { useHasJustChanged } from '@/hooks/use-has-just-changed';
import type { TeamTest } from '@/lib/database/schema/team-tests';
import type { TurnChange } from '@/lib/team/turns';

type TurnButtonsProps = {
  test: TeamTest;
  hasResult: boolean;
  onChange: (change: TurnChange) => void;
};

/** The actions that end a turn without a jump. */
export function TurnButtons({ test, hasResult, onChange }: TurnButtonsProps) {
  const isNewTurn = useHasJustChanged(test.queue[0]);
  const buttonProps = { isCompact: true, variant: 'outlined' } as const;

  return (
    <ButtonRow>
      <ActionButton
        {...buttonProps}
        icon="person-remove-outline"
        label="Absent"
        isDisabled={isNewTurn}
        onPress={() => onChange({ type: 'absent' })}
      />
      <ActionButton
        {...buttonProps}
        icon="time-outline"
        label="Later"
        isDisabled={isNewTurn || test.queue.length < 2}
        onPress={() => onChange({ type: 'later' })}
      />
      {test.protocol === 'smart' && (
        <ActionButton
          {...buttonProps}
          icon="play-skip-forward-outline"
          label="Skip"
          aria-label="Skip this step for this athlete"
          isDisabled={isNewTurn || hasResult}
          onPress={() => onChange({ type: 'next' })}
        />
      )}
    </ButtonRow>
  );
}
