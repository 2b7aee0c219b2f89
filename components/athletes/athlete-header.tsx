import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ExportButton } from '@/components/export/export-button';
import {
  ActionButton,
  AppText,
  Badge,
  CompactText,
  IconButton,
  StackHeader,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsOwner } from '@/hooks/use-is-owner';
import { joinDetails } from '@/lib/format/text';
import type { Athlete } from '@/lib/records';

const SHARED_LABEL = 'Shared · read-only';

type AthleteHeaderProps = {
  athlete: Athlete;
  isWide: boolean;
  /** Undefined beside the list, where there is nothing to go back to. */
  onBack?: () => void;
  onShare: () => void;
  onNewSession: () => void;
};

export function AthleteHeader({
  athlete,
  isWide,
  onBack,
  onShare,
  onNewSession,
}: AthleteHeaderProps) {
  const navigation = useNavigation();
  const isOwner = useIsOwner(athlete);
  const exportButton = (
    <ExportButton scope={{ kind: 'athlete', athleteId: athlete.id }} subtitle={athlete.name} />
  );
  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit athlete"
      onPress={() => navigation.navigate('AthleteForm', { athleteId: athlete.id })}
    />
  );

  if (!isWide && onBack) {
    const subtitleParts = isOwner
      ? [athlete.sport, athlete.team, 'Owned']
      : [SHARED_LABEL, athlete.sport];
    return (
      <View style={styles.narrowHeader}>
        <CompactText>
          <StackHeader
            title={athlete.name}
            subtitle={joinUniqueDetails(subtitleParts)}
            onBack={onBack}
            actions={
              <>
                {exportButton}
                {isOwner && (
                  <>
                    <IconButton
                      icon="person-add-outline"
                      label="Share with colleague"
                      onPress={onShare}
                    />
                    {editButton}
                  </>
                )}
              </>
            }
          />
        </CompactText>
      </View>
    );
  }

  const affiliation = joinUniqueDetails([athlete.sport, athlete.team]);

  return (
    <View style={styles.wideHeader}>
      {onBack && (
        <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.back} />
      )}
      <View style={styles.titles}>
        <View style={styles.row}>
          <AppText variant="heading1" role="heading" numberOfLines={2} style={styles.name}>
            {athlete.name}
          </AppText>
          {isOwner ? (
            <Badge label="Owned" tone="primary" icon="person-outline" />
          ) : (
            <Badge label={SHARED_LABEL} tone="secondary" icon="people" />
          )}
        </View>
        {affiliation !== '' && (
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {affiliation}
          </AppText>
        )}
      </View>
      {exportButton}
      {isOwner && (
        <View style={styles.row}>
          {editButton}
          <ActionButton
            isCompact
            variant="outlined"
            icon="person-add-outline"
            label="Share"
            aria-label="Share with colleague"
            onPress={onShare}
          />
          <ActionButton isCompact icon="add" label="New session" onPress={onNewSession} />
        </View>
      )}
    </View>
  );
}

/** A team is often named after its sport, so repeated parts are dropped. */
function joinUniqueDetails(parts: (string | null)[]): string {
  return joinDetails([...new Set(parts)]);
}

const styles = StyleSheet.create({
  narrowHeader: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  wideHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  back: { marginLeft: -spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
