import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { radius, size, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { SMART_STEP_TITLES, TRIALS_PER_STEP, type SmartGesture } from '@/lib/gestures';
import type { StepState } from '@/lib/recording/smart-steps';

const SHORT_NAMES: Record<SmartGesture, string> = {
  SJ: 'SJ',
  CMJ: 'CMJ',
  CMJ_L: 'Left',
  CMJ_R: 'Right',
  ABK: 'Abalakov',
};

type StepProgressProps = {
  steps: readonly StepState[];
  /** Makes each step a button that goes to it. */
  onSelect?: (gesture: SmartGesture) => void;
};

export function StepProgress({ steps, onSelect }: StepProgressProps) {
  return (
    <View style={styles.steps}>
      {steps.map((step) => {
        const progress = step.isSkipped ? 'skipped' : `${step.countedCount} of ${TRIALS_PER_STEP}`;
        const props = {
          'aria-label': `${SMART_STEP_TITLES[step.gesture]}, ${progress}`,
          style: styles.step,
          children: <StepContent step={step} />,
        };
        return onSelect ? (
          <Touchable key={step.gesture} {...props} onPress={() => onSelect(step.gesture)} />
        ) : (
          <View key={step.gesture} {...props} accessible role="group" />
        );
      })}
    </View>
  );
}

function StepContent({ step }: { step: StepState }) {
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.bars}>
        {Array.from({ length: TRIALS_PER_STEP }, (_, index) => (
          <View
            key={index}
            style={[styles.bar, { backgroundColor: colors[getBarColor(step, index)] }]}
          />
        ))}
      </View>
      <View style={styles.name}>
        {step.isComplete && <Icon name="checkmark" size={12} color="primary" />}
        <AppText
          variant="footnote"
          color={getNameColor(step)}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {step.isSkipped ? 'Skipped' : SHORT_NAMES[step.gesture]}
        </AppText>
      </View>
    </>
  );
}

function getBarColor({ countedCount, isCurrent }: StepState, trialIndex: number): ColorName {
  if (trialIndex < countedCount) return 'primary';
  return isCurrent && trialIndex === countedCount ? 'textPrimary' : 'outline';
}

function getNameColor({ isCurrent, countedCount }: StepState): ColorName {
  if (isCurrent) return 'textPrimary';
  return countedCount > 0 ? 'primary' : 'textTertiary';
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.sm, marginVertical: -spacing.xs },
  step: { flex: 1, minHeight: size.touchTarget, justifyContent: 'center', gap: 6 },
  bars: { flexDirection: 'row', gap: 2 },
  bar: { flex: 1, height: 6, borderRadius: radius.bar },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: -spacing.sm,
  },
});
