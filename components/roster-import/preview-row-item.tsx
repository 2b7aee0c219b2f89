import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, Icon, IconButton, Rail } from '@/components/ui';
import { size, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { PreviewRow } from '@/lib/csv/roster-preview';
import type { AthleteDraft } from '@/lib/csv/roster-rows';
import { formatDate } from '@/lib/format/dates';
import type { Formatter } from '@/lib/format/formatter';
import { SEX_LABELS } from '@/lib/format/profile';
import { attachUnits, joinDetails } from '@/lib/format/text';

type PreviewRowItemProps = {
  row: PreviewRow;
  /** False while the unit of the mass column may still be undecided. */
  canEditMass: boolean;
  onEditMass: () => void;
  onToggleDuplicate: () => void;
};

export function PreviewRowItem(props: PreviewRowItemProps) {
  const { row, canEditMass, onEditMass, onToggleDuplicate } = props;
  const { rowNumber, draft, status, problems, duplicateReason, hasEnteredMass } = row;
  const details = describeDraft(draft, useFormatter());
  const name = draft.name ?? 'No name';
  const isSkipped = status === 'skipped';

  return (
    <View style={styles.row}>
      <View accessible style={styles.content}>
        <AppText variant="footnote" color="textTertiary" style={styles.rowNumber}>
          {rowNumber}
        </AppText>
        <View style={styles.texts}>
          <AppText
            variant="paragraphBold"
            color={isSkipped || draft.name === null ? 'textTertiary' : 'textPrimary'}
          >
            {name}
          </AppText>
          {details !== '' && (
            <AppText variant="small" color={isSkipped ? 'textTertiary' : 'textSecondary'}>
              {details}
            </AppText>
          )}
          {duplicateReason !== null && (
            <AppText variant="small" color="secondary">
              {duplicateReason}
            </AppText>
          )}
          {!isSkipped &&
            problems.map(({ field, message }) => (
              <AppText key={field ?? 'row'} variant="small" color="critical">
                {message}
              </AppText>
            ))}
        </View>
      </View>
      <View style={styles.actions}>
        {canEditMass && status === 'needsMass' && (
          <ActionButton
            variant="text"
            label="Add mass"
            aria-label={`Add mass for ${name}`}
            onPress={onEditMass}
          />
        )}
        {status === 'ready' && hasEnteredMass && (
          <IconButton icon="create-outline" label={`Edit mass of ${name}`} onPress={onEditMass} />
        )}
        {duplicateReason !== null && (
          <ActionButton
            variant="text"
            label={isSkipped ? 'Include' : 'Skip'}
            aria-label={`${isSkipped ? 'Include' : 'Skip'} ${name}`}
            onPress={onToggleDuplicate}
          />
        )}
        {status === 'ready' && !hasEnteredMass && duplicateReason === null && (
          <Icon name="checkmark-circle" color="positive" />
        )}
        {status === 'invalid' && <Icon name="warning" color="critical" />}
      </View>
      {status === 'invalid' && <Rail tone="critical" />}
      {canEditMass && status === 'needsMass' && <Rail tone="caution" />}
    </View>
  );
}

/** Shows the whole birth date, not the age, so that a swapped day and month is visible. */
function describeDraft(draft: AthleteDraft, { formatBodyMeasure }: Formatter): string {
  const parts = [
    draft.massKg && `${formatBodyMeasure(draft.massKg)} kg`,
    draft.heightCm && `${formatBodyMeasure(draft.heightCm)} cm`,
    draft.birthDate && formatDate(draft.birthDate),
    draft.sex && SEX_LABELS[draft.sex],
    draft.team,
  ];
  return attachUnits(joinDetails(parts));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  content: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  rowNumber: { minWidth: spacing.xl, paddingTop: spacing.xs, fontVariant: ['tabular-nums'] },
  texts: { flex: 1 },
  actions: { minWidth: size.touchTarget, alignItems: 'center' },
});
