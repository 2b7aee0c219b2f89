import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/recording/fade-in';
import { AppText, Panel, Pictogram, Separator } from '@/components/ui';
import { durationMs, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { SmartGesture } from '@/lib/gestures';
import { SMART_STEP_INSTRUCTIONS } from '@/lib/recording/smart-steps';

const TABLET_PICTOGRAM_WIDTH = 560;

type StepGuideProps = { gesture: SmartGesture; hasInstructions?: boolean };

export const StepGuide = memo(function StepGuide({
  gesture,
  hasInstructions = true,
}: StepGuideProps) {
  const maxWidth = useLayout() === 'phone' ? undefined : TABLET_PICTOGRAM_WIDTH;

  return (
    <Panel isPadded={false}>
      <FadeIn key={gesture} duration={durationMs.transition}>
        <View style={styles.section}>
          <Pictogram gesture={gesture} hasCaptions maxWidth={maxWidth} />
        </View>
        {hasInstructions && (
          <>
            <Separator />
            <View style={styles.section}>
              {SMART_STEP_INSTRUCTIONS[gesture].map((instruction, index) => (
                <View key={instruction} accessible style={styles.instruction}>
                  <AppText variant="paragraphBold" color="primary" style={styles.number}>
                    {index + 1}
                  </AppText>
                  <AppText style={styles.text}>{instruction}</AppText>
                </View>
              ))}
            </View>
          </>
        )}
      </FadeIn>
    </Panel>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  instruction: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.md },
  text: { flex: 1 },
});
