import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, ProgressBar, ScreenLayout } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/lib/format/text';

type ImportProgressProps = { athleteCount: number; fraction: number };

export function ImportProgress({ athleteCount, fraction }: ImportProgressProps) {
  return (
    <ScreenLayout width="form" contentStyle={styles.content}>
      <View style={styles.artwork}>
        <IconTile icon="people" isLarge />
      </View>
      <AppText variant="heading2" role="heading" align="center">
        Importing {formatCount(athleteCount, 'athlete')}
      </AppText>
      <ProgressBar label="Import progress" fraction={fraction} />
      <AppText variant="numberSmall" color="textSecondary" align="center">
        {Math.round(athleteCount * fraction)} of {athleteCount}
      </AppText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg, paddingHorizontal: spacing.xxl },
  artwork: { alignItems: 'center' },
});
