import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { GestureChips } from '@/components/recording/gesture-chips';
import { AppText, ChipRow, Icon, Touchable } from '@/components/ui';
import { radius, size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import { useAction } from '@/hooks/use-action';
import { getGroupName } from '@/lib/metrics/trials';
import type { Recorder } from '@/lib/recording/recorder';

type GestureFieldProps = { recorder: Recorder; onEdit: () => void };

/** The current gesture. Until the session's first jump, chips choose it in one tap. */
export function GestureField({ recorder, onEdit }: GestureFieldProps) {
  const styles = useStyles(createStyles);
  const target = useStore(recorder.store, (state) => state.target);
  const hasTrials = useStore(recorder.store, ({ trials }) => trials.length > 0);
  const relabel = useAction(recorder.relabelSet, {
    errorMessage: 'The gesture wasn’t changed. Try again.',
  });
  const name = getGroupName(target);

  return (
    <>
      <Touchable aria-label={`Edit gesture, ${name}`} onPress={onEdit} style={styles.field}>
        <AppText variant="overline" color="textTertiary">
          Gesture
        </AppText>
        <AppText variant="paragraphBold" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <Icon name="pencil" size={18} color="textSecondary" />
      </Touchable>
      {!hasTrials && (
        <ChipRow>
          <GestureChips
            selected={target.gesture}
            onSelect={(gesture) => relabel.run({ gesture, label: null })}
          />
        </ChipRow>
      )}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      minHeight: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      borderWidth: size.edge,
      borderColor: colors.outline,
      backgroundColor: colors.fieldFill,
    },
    name: { flex: 1 },
  });
