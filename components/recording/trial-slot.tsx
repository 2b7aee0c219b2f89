import { StyleSheet, View } from 'react-native';

import { AppText, CompactText, Icon, Touchable } from '@/components/ui';
import { radius, size, spacing, type ColorName, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import type { Highlight } from '@/lib/recording/highlight';
import type { RecordedTrial } from '@/lib/recording/target';

const OPEN_SLOTS = {
  ready: { title: 'Ready', caption: 'Jump now', color: 'primary', style: 'ready' },
  paused: { title: 'Paused', caption: 'Not recording', color: 'critical', style: 'paused' },
  noMat: { title: 'Paused', caption: 'No mat', color: 'critical', style: 'paused' },
  waiting: { title: '–', caption: 'Waiting', color: 'textTertiary', style: 'waiting' },
} as const;

const HIGHLIGHT_CAPTIONS: Partial<Record<Highlight, { text: string; color: ColorName }>> = {
  suspect: { text: 'Check this jump', color: 'caution' },
  personalBest: { text: 'Personal best', color: 'positive' },
};

export type OpenSlotStatus = keyof typeof OPEN_SLOTS;

export function OpenTrialSlot({ number, status }: { number: number; status: OpenSlotStatus }) {
  const styles = useStyles(createStyles);
  const { title, caption, color, style } = OPEN_SLOTS[status];
  return (
    <View
      accessible
      role="group"
      aria-label={`Trial ${number}: ${caption}`}
      style={[styles.slot, styles[style]]}
    >
      <CompactText>
        <AppText variant="overline" color={color} align="center">
          Trial {number}
        </AppText>
        <View style={styles.value}>
          <AppText
            variant="heading2"
            color={status === 'waiting' ? color : 'textPrimary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </AppText>
        </View>
        <AppText variant="footnote" color={color} align="center">
          {caption}
        </AppText>
      </CompactText>
    </View>
  );
}

type RecordedTrialSlotProps = {
  number: number;
  trial: RecordedTrial;
  highlight: Highlight | null;
  onRedo: () => void;
};

export function RecordedTrialSlot({ number, trial, highlight, onRedo }: RecordedTrialSlotProps) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const caption = (highlight && HIGHLIGHT_CAPTIONS[highlight]) ?? {
    text: `${formatter.formatMs(trial.flightMs)} ms flight`,
    color: 'textSecondary' as const,
  };

  return (
    <Touchable
      aria-label={`Trial ${number}: ${formatter.formatHeightWithUnit(trial.heightCm)}, ${caption.text}`}
      accessibilityHint="Discards this trial so that it can be repeated"
      onPress={onRedo}
      style={[styles.slot, highlight === 'suspect' && styles.suspect]}
    >
      <CompactText>
        <View style={styles.heading}>
          <AppText variant="overline" color="textTertiary">
            Trial {number}
          </AppText>
          <Icon name="refresh" size={12} color="textTertiary" />
        </View>
        <View style={styles.value}>
          <AppText
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isNarrow && styles.narrowHeight}
          >
            {formatter.formatHeight(trial.heightCm)}
            <AppText variant="footnote" color="textTertiary" style={styles.unit}>
              {` ${formatter.heightUnit}`}
            </AppText>
          </AppText>
        </View>
        <AppText variant="footnote" color={caption.color} align="center">
          {caption.text}
        </AppText>
      </CompactText>
    </Touchable>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    slot: {
      flex: 1,
      minHeight: 104,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
      borderRadius: radius.panel,
      borderWidth: size.edge,
      borderColor: colors.separator,
      backgroundColor: colors.panel,
    },
    ready: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
    paused: { borderColor: colors.criticalMark, backgroundColor: tones.critical.tint },
    waiting: {
      borderStyle: 'dashed',
      borderColor: colors.outline,
      backgroundColor: colors.transparent,
    },
    suspect: { borderColor: colors.cautionMark, backgroundColor: tones.caution.tint },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
    },
    value: { minHeight: 38, maxWidth: '100%', justifyContent: 'center' },
    narrowHeight: { fontSize: 26 },
    unit: { lineHeight: undefined },
  });
