import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/recording/fade-in';
import { LeadingCell, TrialCells } from '@/components/recording/trial-cells';
import { ActionButton, AppText, Badge, IconButton } from '@/components/ui';
import { size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import { useFormatter } from '@/hooks/use-formatter';
import { isValidFlight } from '@/lib/metrics/measures';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { RecordedTrial } from '@/lib/recording/target';

type TrialRowProps = {
  trial: RecordedTrial;
  number: number;
  isSuspect?: boolean;
  isUnsaved?: boolean;
  isHighlighted?: boolean;
  /** Each handler adds its button. Keep them stable, so that the row does not render again. */
  onDiscard?: (trial: RecordedTrial) => void;
  onRestore?: (trial: RecordedTrial) => void;
};

/** The content of a `PanelRow`, or of a `Panel` without padding. */
export const TrialRow = memo(function TrialRow(props: TrialRowProps) {
  const { trial, isSuspect = false, isUnsaved = false, isHighlighted = false } = props;
  const styles = useStyles(createStyles);

  return (
    <View>
      {isHighlighted && <FadeIn key={trial.id} style={styles.highlight} />}
      {isCountedTrial(trial) ? <CountedCells {...props} /> : <UncountedCells {...props} />}
      {(isSuspect || isUnsaved) && (
        <View style={styles.flags}>
          {isUnsaved && <Badge tone="critical" icon="warning" label="Not saved" />}
          {isSuspect && <Badge tone="caution" icon="help-circle" label="Check this jump" />}
        </View>
      )}
    </View>
  );
});

function CountedCells({ trial, number, onDiscard }: TrialRowProps) {
  const formatter = useFormatter();
  const height = formatter.formatHeight(trial.heightCm);
  const flight = formatter.formatMs(trial.flightMs);
  const contact = formatter.formatMs(trial.contactMs);
  const energy = formatter.formatEnergy(trial.energyJ);
  const q = formatter.formatRatio(trial.q);
  const contactDescription = trial.contactMs === null ? '' : `, contact ${contact} ms, Q ${q}`;

  return (
    <TrialCells
      aria-label={`Jump ${number}: ${height} ${formatter.heightUnit}, flight ${flight} ms, energy ${energy} J${contactDescription}`}
      leading={String(number)}
      values={[height, flight, contact, energy, q]}
      trailing={onDiscard && <DeleteButton number={number} onPress={() => onDiscard(trial)} />}
    />
  );
}

function UncountedCells({ trial, number, onDiscard, onRestore }: TrialRowProps) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const isRebound = trial.discardReason === 'rebound';
  const restoreLabel = isRebound ? 'Count it' : 'Restore';
  const measure = isValidFlight(trial.flightMs)
    ? formatter.formatHeightWithUnit(trial.heightCm)
    : `${formatter.formatMs(trial.flightMs)} ms flight`;
  const canRestore = trial.discarded && onRestore !== undefined;

  return (
    <View style={styles.row}>
      <LeadingCell text={String(number)} />
      <View accessible style={styles.reason}>
        {trial.discarded ? (
          <Badge
            icon={isRebound ? 'repeat' : 'remove-circle-outline'}
            label={isRebound ? 'Rebound' : 'Discarded'}
          />
        ) : (
          <Badge tone="caution" icon="alert-circle" label="Invalid" />
        )}
        <AppText variant="small" color="textSecondary">
          {canRestore ? measure : `${measure}, not counted`}
        </AppText>
      </View>
      {canRestore && (
        <ActionButton
          variant="text"
          label={restoreLabel}
          aria-label={`${restoreLabel}, jump ${number}`}
          onPress={() => onRestore(trial)}
          style={styles.restore}
        />
      )}
      {!trial.discarded && onDiscard && (
        <DeleteButton number={number} onPress={() => onDiscard(trial)} />
      )}
    </View>
  );
}

function DeleteButton({ number, onPress }: { number: number; onPress: () => void }) {
  return (
    <IconButton
      icon="trash-outline"
      iconSize={18}
      color="textTertiary"
      label={`Delete jump ${number}`}
      onPress={onPress}
    />
  );
}

const createStyles = ({ tones }: Theme) =>
  StyleSheet.create({
    highlight: { position: 'absolute', inset: 0, backgroundColor: tones.primary.tint },
    row: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center' },
    reason: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      padding: spacing.xs,
    },
    restore: { marginRight: spacing.sm },
    flags: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      paddingLeft: size.touchTarget,
      paddingBottom: spacing.sm,
    },
  });
