import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabScreenProps } from '@/app/routes';
import { AthletePane } from '@/components/athletes/athlete-pane';
import { Roster } from '@/components/athletes/roster';
import { Canvas, Separator, useTopInset } from '@/components/ui';
import { size } from '@/constants/theme';
import { useRosterOverview } from '@/hooks/athletes/use-roster-overview';
import { useLayout } from '@/hooks/use-layout';

export function AthletesScreen({ navigation }: TabScreenProps<'Athletes'>) {
  const { data: overview } = useRosterOverview();
  const topInset = useTopInset();
  const [selectedAthleteId, setSelectedAthleteId] = useState<string | null>(null);
  const isSplit = useLayout() === 'split' && overview?.athleteCount !== 0;
  const paneAthleteId = isSplit ? (selectedAthleteId ?? overview?.firstAthleteId ?? null) : null;

  const clearSelection = useCallback(() => setSelectedAthleteId(null), []);
  const openAthlete = useCallback(
    (athleteId: string) => {
      if (isSplit) setSelectedAthleteId(athleteId);
      else navigation.navigate('AthleteDetail', { athleteId });
    },
    [isSplit, navigation],
  );

  // `Roster` has the same position in both layouts, so a rotation keeps its search and scroll.
  return (
    <Canvas>
      <View style={styles.panes}>
        <View style={isSplit ? styles.listPane : styles.singlePane}>
          <Roster selectedAthleteId={paneAthleteId} onOpenAthlete={openAthlete} />
        </View>
        {isSplit && (
          <>
            <View style={[styles.divider, { marginTop: -topInset }]}>
              <Separator isVertical />
            </View>
            <View style={styles.detailPane}>
              {paneAthleteId !== null && (
                <AthletePane
                  key={paneAthleteId}
                  athleteId={paneAthleteId}
                  onRemoved={clearSelection}
                />
              )}
            </View>
          </>
        )}
      </View>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  singlePane: { flex: 1, maxWidth: size.contentWidth },
  listPane: { width: size.listPane },
  divider: { flexDirection: 'row' },
  detailPane: { flex: 1 },
});
