import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { MatBanner } from '@/components/mat/mat-banner';
import { OptionPanel } from '@/components/recording/option-panel';
import { SESSION_ROUTES } from '@/lib/recording/session-routes';
import { BottomSheet, FormTextField } from '@/components/ui';
import { useMatState } from '@/context/mat-context';
import { useServices } from '@/context/services-context';
import { useSetting } from '@/context/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useFormatter } from '@/hooks/use-formatter';
import { formatDecimalInput } from '@/lib/athletes/athlete-input';
import { bodyMassSchema } from '@/lib/athletes/athlete-schema';
import { startRecording } from '@/lib/database/recordings';
import type { Athlete, Session } from '@/lib/records';

type NewSessionSheetProps = { athlete: Athlete; isVisible: boolean; onClose: () => void };

export function NewSessionSheet({ isVisible, ...props }: NewSessionSheetProps) {
  // Mounting per opening starts the form from the athlete's current mass.
  return isVisible && <OpenSheet {...props} />;
}

function OpenSheet({ athlete, onClose }: Omit<NewSessionSheetProps, 'isVisible'>) {
  const navigation = useNavigation();
  const { locale } = useServices();
  const asksForMass = useSetting('bodyMassSource') === 'ask';
  const matId = useMatState(({ status, mat }) => (status === 'connected' && mat ? mat.id : null));
  const profileMass = useFormatter().formatBodyMeasure(athlete.massKg);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bodyMassSchema),
    defaultValues: { massKg: formatDecimalInput(athlete.massKg, locale) },
  });

  const start = useDatabaseMutation(startRecording, {
    errorMessage: 'The session didn’t start. Try again.',
    onSuccess(session) {
      onClose();
      navigation.navigate(SESSION_ROUTES[session.protocol].recording, { sessionId: session.id });
    },
  });

  function startSession(protocol: Session['protocol']) {
    const startWithMass = (massKgAtTest: number) =>
      start.run({ athleteId: athlete.id, protocol, massKgAtTest, matId });
    if (asksForMass) void handleSubmit(({ massKg }) => startWithMass(massKg))();
    else startWithMass(athlete.massKg);
  }

  return (
    <BottomSheet
      isVisible
      title="New session"
      subtitle={asksForMass ? athlete.name : `${athlete.name} · ${profileMass} kg`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <MatBanner onNavigate={onClose} />
      {asksForMass && (
        <FormTextField
          control={control}
          name="massKg"
          label="Body mass today"
          unit="kg"
          inputMode="decimal"
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={Keyboard.dismiss}
        />
      )}
      <OptionPanel
        icon="list"
        tone="primary"
        title="Smart"
        description="Five guided steps, 15 jumps and an automatic report."
        onPress={() => startSession('smart')}
      />
      <OptionPanel
        icon="pulse"
        tone="secondary"
        title="Manual"
        description="Any gesture you choose, with every measure for each jump."
        onPress={() => startSession('manual')}
      />
    </BottomSheet>
  );
}
