import { useNavigation } from '@react-navigation/native';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { AthleteList } from '@/components/athletes/athlete-list';
import { EmptyRoster } from '@/components/athletes/empty-roster';
import { AccountBanner } from '@/components/auth/account-banner';
import { UnfinishedSessionBanner } from '@/components/recording/unfinished-session-banner';
import { IconButton, TabHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSyncNow } from '@/context/sync-context';
import { useTheme } from '@/context/theme-context';
import { useAction } from '@/hooks/use-action';
import { useRosterOverview } from '@/hooks/use-athlete-list';

type RosterProps = {
  selectedAthleteId: string | null;
  onOpenAthlete: (athleteId: string) => void;
};

/** The header and the list of the Athletes tab. */
export function Roster({ selectedAthleteId, onOpenAthlete }: RosterProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { data: overview } = useRosterOverview();
  const syncNow = useAction(useSyncNow(), { errorMessage: 'The sync didn’t finish. Try again.' });
  const isEmpty = overview?.athleteCount === 0;
  const testedToday = overview
    ? `${overview.testedTodayCount} of ${overview.athleteCount} tested today`
    : ' ';

  const refreshControl = (
    <RefreshControl
      refreshing={syncNow.isRunning}
      onRefresh={syncNow.run}
      tintColor={colors.primary}
    />
  );
  const banners = (
    <>
      <UnfinishedSessionBanner />
      <AccountBanner />
    </>
  );

  return (
    <>
      <View style={styles.header}>
        <TabHeader
          title="Athletes"
          subtitle={isEmpty ? 'No athletes yet' : testedToday}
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
      {isEmpty ? (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
          {banners}
          <EmptyRoster />
        </ScrollView>
      ) : (
        <AthleteList
          selectedAthleteId={selectedAthleteId}
          onOpenAthlete={onOpenAthlete}
          banners={banners}
          refreshControl={refreshControl}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  emptyContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
