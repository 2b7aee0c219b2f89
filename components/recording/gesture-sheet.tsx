import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { GestureChips } from '@/components/recording/gesture-chips';
import { ActionButton, BottomSheet, FormTextField } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { formatCount } from '@/lib/format/text';
import { GESTURE_NAMES } from '@/lib/gestures';
import {
  gestureFormSchema,
  getGestureFormValues,
  parseGestureLabel,
} from '@/lib/recording/gesture-label';
import type { Recorder } from '@/lib/recording/recorder';
import { listSetTrials, type GestureLabel } from '@/lib/recording/target';

export type GestureSheetMode = 'new' | 'edit';

type GestureSheetProps = { mode: GestureSheetMode; recorder: Recorder; onClose: () => void };

/** Starts a new set, or renames the current one. Mount it only while it is open. */
export function GestureSheet({ mode, recorder, onClose }: GestureSheetProps) {
  const { target, trials } = recorder.store.getState();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(gestureFormSchema),
    defaultValues: getGestureFormValues(target),
  });
  const { gesture } = parseGestureLabel(useWatch({ control, name: 'label' }));
  const trialCount = listSetTrials(trials, target).length;

  const save = useAction(
    (gestureLabel: GestureLabel) =>
      mode === 'edit'
        ? recorder.relabelSet(gestureLabel)
        : recorder.moveToSet({ ...gestureLabel, setIndex: target.setIndex + 1 }),
    { errorMessage: 'The gesture wasn’t saved. Try again.', onSuccess: onClose },
  );
  const submit = handleSubmit(save.run);
  const editSubtitle =
    trialCount > 0 ? `Also renames the ${formatCount(trialCount, 'jump')} of this set.` : undefined;

  return (
    <BottomSheet
      isVisible
      title={mode === 'new' ? 'New gesture' : 'Edit gesture'}
      subtitle={mode === 'new' ? 'The next jumps start a new set.' : editSubtitle}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label={mode === 'new' ? 'Start set' : 'Save'}
          isBusy={save.isRunning}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="label"
        label="Gesture"
        placeholder="Type any name, or choose below"
        maxLength={LIMITS.nameLength}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <View role="radiogroup" aria-label="Common gestures" style={styles.chips}>
        <GestureChips
          selected={gesture}
          onSelect={(selected) => setValue('label', GESTURE_NAMES[selected])}
        />
      </View>
      {gesture === 'DJ' && (
        <FormTextField
          control={control}
          name="boxHeightCm"
          label="Box height"
          unit="cm"
          hint="Optional. Each box height gets its own results."
          inputMode="numeric"
          maxLength={3}
          returnKeyType="done"
          onSubmitEditing={() => void submit()}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
