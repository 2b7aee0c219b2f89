import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { ActionButton, BottomSheet, FormTextField } from '@/components/ui';
import { useServices } from '@/context/services-context';
import { formatDecimalInput } from '@/lib/athletes/athlete-input';
import { massFieldSchema } from '@/lib/athletes/athlete-schema';
import type { NewTeamTest } from '@/lib/database/team-tests';
import type { TeamMember } from '@/lib/database/teams';

const formSchema = z.object({
  participants: z.array(z.object({ athleteId: z.string(), massKg: massFieldSchema })),
});

type WeighInSheetProps = {
  members: TeamMember[];
  isBusy: boolean;
  onSubmit: (participants: NewTeamTest['participants']) => void;
  onClose: () => void;
};

/** Asks for every body mass before the test, so that no question interrupts a recording. */
export function WeighInSheet({ members, isBusy, onSubmit, onClose }: WeighInSheetProps) {
  const { locale } = useServices();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      participants: members.map(({ id, massKg }) => ({
        athleteId: id,
        massKg: formatDecimalInput(massKg, locale),
      })),
    },
  });
  const submit = handleSubmit(({ participants }) => onSubmit(participants));

  return (
    <BottomSheet
      isVisible
      title="Body mass today"
      subtitle="Change only those that differ from the profile."
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          icon="play"
          label="Start test"
          isBusy={isBusy}
          onPress={() => void submit()}
        />
      }
    >
      {members.map(({ id, name }, index) => {
        const isLast = index === members.length - 1;
        return (
          <FormTextField
            key={id}
            control={control}
            name={`participants.${index}.massKg`}
            label={name}
            unit="kg"
            inputMode="decimal"
            selectTextOnFocus
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior="submit"
            onSubmitEditing={() =>
              isLast ? Keyboard.dismiss() : setFocus(`participants.${index + 1}.massKg`)
            }
          />
        );
      })}
    </BottomSheet>
  );
}
