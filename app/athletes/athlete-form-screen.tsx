import { StyleSheet } from 'react-native';

import type { StackScreenProps } from '@/app/routes';
import { AthleteFields } from '@/components/athletes/athlete-fields';
import { AthleteLoader } from '@/components/athletes/athlete-loader';
import { DeleteAthleteButton } from '@/components/athletes/delete-athlete-button';
import { ActionBar, ActionButton, DiscardDialog, ScreenLayout, StackHeader } from '@/components/ui';
import { size } from '@/constants/theme';
import { useAthleteForm } from '@/hooks/athletes/use-athlete-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { Athlete } from '@/lib/records';

type ScreenProps = StackScreenProps<'AthleteForm'>;

export function AthleteFormScreen({ navigation, route }: ScreenProps) {
  const { athleteId } = route.params;
  if (athleteId === undefined) return <AthleteForm navigation={navigation} />;

  return (
    <AthleteLoader athleteId={athleteId}>
      {(athlete) => <AthleteForm navigation={navigation} athlete={athlete} />}
    </AthleteLoader>
  );
}

type AthleteFormProps = Pick<ScreenProps, 'navigation'> & { athlete?: Athlete };

function AthleteForm({ navigation, athlete }: AthleteFormProps) {
  const { form, isDirty, isSaving, submit } = useAthleteForm(athlete, leaveAfterSave);
  const { dialogProps, allowRemoval } = useDiscardGuard(isDirty);

  function leaveAfterSave(athleteId: string) {
    allowRemoval();
    if (athlete) navigation.goBack();
    else navigation.replace('AthleteDetail', { athleteId });
  }

  function leaveAfterDelete() {
    allowRemoval();
    navigation.popToTop();
  }

  return (
    <ScreenLayout
      width="form"
      header={
        <StackHeader
          isModal
          title={athlete ? 'Edit athlete' : 'New athlete'}
          onBack={navigation.goBack}
        />
      }
      actionBar={
        <ActionBar maxWidth={size.formWidth}>
          {athlete && <DeleteAthleteButton athlete={athlete} onDeleted={leaveAfterDelete} />}
          <ActionButton
            label="Save athlete"
            isBusy={isSaving}
            onPress={submit}
            style={styles.save}
          />
        </ActionBar>
      }
    >
      <AthleteFields form={form} isNew={!athlete} />
      <DiscardDialog {...dialogProps} />
    </ScreenLayout>
  );
}

// Save takes most of the width that Delete leaves.
const styles = StyleSheet.create({ save: { flexGrow: 6 } });
