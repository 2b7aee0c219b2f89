import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AthleteList } from '@/components/athletes/athlete-list';
import { IconButton, TabHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsFirstSync } from '@/hooks/athletes/use-is-first-sync';
import { useRosterOverview } from '@/hooks/athletes/use-roster-overview';

/** Holds the subtitle's line while the counts load, so that the list does not move. */
const BLANK_SUBTITLE = '\u00a0';

type RosterProps = {
  selectedAthleteId: string | null;
  onOpenAthlete: (athleteId: string) => void;
};

/** The header and the list of the Athletes tab. */
export function Roster({ selectedAthleteId, onOpenAthlete }: RosterProps) {
  const navigation = useNavigation();
  const { data: overview } = useRosterOverview();
  const isEmpty = overview?.athleteCount === 0;
  const emptySubtitle = useIsFirstSync() ? 'Checking your backup…' : 'No athletes yet';
  const testedToday = overview
    ? `${overview.testedTodayCount} of ${overview.athleteCount} tested today`
    : BLANK_SUBTITLE;

  return (
    <>
      <View style={styles.header}>
        <TabHeader
          title="Athletes"
          subtitle={isEmpty ? emptySubtitle : testedToday}
          actions={
            <>
              <IconButton
                variant="outlined"
                icon="download-outline"
                iconSize={22}
                label="Import roster"
                onPress={() => navigation.navigate('RosterImport')}
              />
              <IconButton
                variant="filled"
                icon="add"
                label="New athlete"
                onPress={() => navigation.navigate('AthleteForm', {})}
              />
            </>
          }
        />
      </View>
      <AthleteList
        isRosterEmpty={isEmpty}
        selectedAthleteId={selectedAthleteId}
        onOpenAthlete={onOpenAthlete}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.lg } });
