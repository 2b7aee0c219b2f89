import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AthleteDetail } from '@/components/athletes/athlete-detail';
import { ErrorView, LoadingRows, showToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAthlete } from '@/hooks/athletes/use-athlete';
import { useRemovalMessage } from '@/hooks/athletes/use-removal-message';

type AthletePaneProps = { athleteId: string; onRemoved: () => void };

/** The athlete beside the list. Give it a `key` per athlete. */
export function AthletePane({ athleteId, onRemoved }: AthletePaneProps) {
  const { data: athlete, isError, refetch } = useAthlete(athleteId);
  const removalMessage = useRemovalMessage(athlete);
  const isRemoved = useIsFocused() && athlete === null;

  useEffect(() => {
    if (!isRemoved) return;
    showToast({ tone: 'caution', message: removalMessage });
    onRemoved();
  }, [isRemoved, removalMessage, onRemoved]);

  if (athlete) return <AthleteDetail athlete={athlete} />;
  if (isError) return <ErrorView title="The athlete didn’t load" onRetry={refetch} />;
  return (
    <View style={styles.loading}>
      <LoadingRows rowCount={3} rowHeight={148} />
    </View>
  );
}

const styles = StyleSheet.create({ loading: { padding: spacing.xl } });
