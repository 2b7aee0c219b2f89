import { useState } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { MatBanner } from '@/components/mat/mat-banner';
import { ParticipantPicker } from '@/components/team/participant-picker';
import { ProtocolPicker } from '@/components/team/protocol-picker';
import { WeighInSheet } from '@/components/team/weigh-in-sheet';
import { ActionBar, ActionButton, LoadingScreen, ScreenLayout, StackHeader } from '@/components/ui';
import { useSetting } from '@/context/settings-context';
import { useCloseWithToast } from '@/hooks/use-close-with-toast';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { startTeamTest } from '@/lib/database/team-tests';
import { listOwnedTeamMembers } from '@/lib/database/teams';
import { formatCount } from '@/lib/format/text';
import { MAX_PARTICIPANT_COUNT, type TeamProtocol } from '@/lib/team/protocols';

export function TeamTestSetupScreen({ navigation, route }: StackScreenProps<'TeamTestSetup'>) {
  const { team } = route.params;
  const asksForMass = useSetting('bodyMassSource') === 'ask';
  const [protocol, setProtocol] = useState<TeamProtocol>('CMJ');
  /** Null selects every member. */
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const [isWeighing, setIsWeighing] = useState(false);
  const query = useDatabaseQuery(['owned-team-members', team], (reader) =>
    listOwnedTeamMembers(reader, team),
  );
  const members = query.data;
  useCloseWithToast(members?.length === 0, 'caution', 'This team has none of your own athletes.');

  const start = useDatabaseMutation(startTeamTest, {
    errorMessage: 'The team test didn’t start. Try again.',
    onSuccess({ id }) {
      setIsWeighing(false);
      navigation.replace('TeamTest', { teamTestId: id });
    },
  });

  const headerProps = { title: 'New team test', subtitle: team ?? 'All athletes' };
  if (!members) {
    return <LoadingScreen {...headerProps} isError={query.isError} onRetry={query.refetch} />;
  }

  const selected = members.filter(({ id }) => chosenIds?.includes(id) ?? true);
  const isCountValid = selected.length > 0 && selected.length <= MAX_PARTICIPANT_COUNT;

  function startWithProfileMasses() {
    const participants = selected.map(({ id, massKg }) => ({ athleteId: id, massKg }));
    start.run({ team, protocol, participants });
  }

  return (
    <ScreenLayout
      header={<StackHeader {...headerProps} onBack={navigation.goBack} />}
      isScrollable={false}
      actionBar={
        <ActionBar>
          <ActionButton
            icon={isCountValid ? 'play' : undefined}
            label={formatStartLabel(selected.length)}
            isDisabled={!isCountValid}
            isBusy={start.isRunning}
            onPress={asksForMass ? () => setIsWeighing(true) : startWithProfileMasses}
          />
        </ActionBar>
      }
    >
      <ParticipantPicker
        members={members}
        selectedIds={selected.map(({ id }) => id)}
        onChange={setChosenIds}
        header={
          <>
            <MatBanner />
            <ProtocolPicker protocol={protocol} onChange={setProtocol} />
          </>
        }
      />
      {isWeighing && (
        <WeighInSheet
          members={selected}
          isBusy={start.isRunning}
          onSubmit={(participants) => start.run({ team, protocol, participants })}
          onClose={() => setIsWeighing(false)}
        />
      )}
    </ScreenLayout>
  );
}

function formatStartLabel(athleteCount: number): string {
  if (athleteCount === 0) return 'Select an athlete';
  if (athleteCount > MAX_PARTICIPANT_COUNT) return `Select at most ${MAX_PARTICIPANT_COUNT}`;
  return `Start with ${formatCount(athleteCount, 'athlete')}`;
}
