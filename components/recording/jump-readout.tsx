import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Badge, type IconName } from '@/components/ui';
import { spacing, typography, type Tone } from '@/constants/theme';
import { useMatState } from '@/context/mat-context';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { isCountedTrial } from '@/lib/metrics/trials';
import { getHighlight, type Highlight } from '@/lib/recording/highlight';
import type { Recorder } from '@/lib/recording/recorder';
import { listSetTrials } from '@/lib/recording/target';

const TABLET_FONT_SIZE = 200;
/** "176.6 cm", the longest reading, fits a pane at this font size per point of its width. */
const FONT_SIZE_PER_WIDTH = 0.31;

const HIGHLIGHT_BADGES: Record<Highlight, { label: string; tone: Tone; icon: IconName }> = {
  suspect: { label: 'Check this jump', tone: 'caution', icon: 'help-circle' },
  personalBest: { label: 'Personal best', tone: 'positive', icon: 'trophy' },
  bestOfSet: { label: 'Best of series', tone: 'positive', icon: 'arrow-up' },
};

/** The last counted height of the recorder's current set. */
export function JumpReadout({ recorder }: { recorder: Recorder }) {
  const { trials, target, personalBests, isPaused } = useStore(recorder.store);
  const isConnected = useMatState(({ status }) => status === 'connected');
  const formatter = useFormatter();
  const fontSize = useReadoutFontSize();
  const setTrials = listSetTrials(trials, target);
  const trial = setTrials.filter(isCountedTrial).at(-1);
  const highlight = trial && getHighlight(trial, trials, personalBests);
  const lineHeight = Math.round(fontSize * 1.03);

  return (
    <View accessible>
      <View style={styles.heading}>
        <AppText variant="overline" color="textTertiary">
          {trial ? `Jump ${setTrials.indexOf(trial) + 1} · Height` : 'Height'}
        </AppText>
        {highlight && <Badge {...HIGHLIGHT_BADGES[highlight]} />}
      </View>
      {trial ? (
        <AppText
          testID="jump-readout"
          variant="readout"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={{ fontSize, lineHeight }}
        >
          {formatter.formatHeight(trial.heightCm)}
          <AppText
            color="textTertiary"
            allowFontScaling={false}
            style={[styles.unit, { fontSize: fontSize / 4 }]}
          >
            {` ${formatter.heightUnit}`}
          </AppText>
        </AppText>
      ) : (
        <View style={[styles.prompt, { minHeight: lineHeight }]}>
          <AppText variant="display" color="textTertiary">
            –
          </AppText>
          <AppText variant="heading2" color="textSecondary" align="center">
            {getPrompt(isConnected, isPaused)}
          </AppText>
        </View>
      )}
    </View>
  );
}

function useReadoutFontSize(): number {
  const { width } = useWindowDimensions();
  return useLayout() === 'split'
    ? Math.min(TABLET_FONT_SIZE, (width / 2) * FONT_SIZE_PER_WIDTH)
    : Math.min(typography.readout.fontSize, width * FONT_SIZE_PER_WIDTH);
}

function getPrompt(isConnected: boolean, isPaused: boolean): string {
  if (!isConnected) return 'Connect the mat to start';
  return isPaused ? 'Resume to record' : 'Step on the mat and jump';
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  unit: { letterSpacing: 0, lineHeight: undefined },
  prompt: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.lg },
});
