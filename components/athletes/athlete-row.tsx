import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/components/charts/sparkline';
import { AppText, Avatar, Icon, ListItem, PanelRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { AthleteSummary } from '@/lib/database/athlete-list';
import { formatRelativeDate } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

type AthleteRowProps = {
  athlete: AthleteSummary;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  /** Gives the sparkline's width to the name, on a small screen or with large text. */
  isCompact: boolean;
  onPress: (athleteId: string) => void;
};

export const AthleteRow = memo(function AthleteRow({
  athlete,
  isFirst,
  isLast,
  isSelected,
  isCompact,
  onPress,
}: AthleteRowProps) {
  const formatter = useFormatter();
  const { id, name, sport, isShared, lastSessionAt, cmjHeightsCm } = athlete;
  const latestCmjCm = cmjHeightsCm.at(-1) ?? null;
  const lastSession = lastSessionAt === null ? 'No sessions' : formatRelativeDate(lastSessionAt);
  const ownership = isShared ? 'Shared' : 'Owned';
  const ownershipColor = isShared ? 'secondary' : 'textTertiary';
  const label = [
    name,
    sport,
    lastSession,
    latestCmjCm !== null && `latest CMJ ${formatter.formatHeightWithUnit(latestCmjCm)}`,
    ownership,
  ];

  return (
    <PanelRow isFirst={isFirst} isLast={isLast}>
      <ListItem
        aria-label={label.filter(Boolean).join(', ')}
        title={name}
        subtitle={joinDetails([sport, lastSession])}
        numberOfLines={2}
        isSelected={isSelected}
        onPress={() => onPress(id)}
        leading={<Avatar name={name} isShared={isShared} isSelected={isSelected} />}
        trailing={
          <View style={styles.trailing}>
            {!isCompact && <Sparkline heightsCm={cmjHeightsCm} />}
            <View style={styles.result}>
              <AppText
                variant="numberLarge"
                color={latestCmjCm === null ? 'textTertiary' : 'textPrimary'}
                maxFontSizeMultiplier={1.4}
              >
                {formatter.formatHeight(latestCmjCm)}
              </AppText>
              <View style={styles.ownership}>
                <Icon
                  name={isShared ? 'people' : 'person-outline'}
                  size={12}
                  color={ownershipColor}
                />
                <AppText variant="footnote" color={ownershipColor} maxFontSizeMultiplier={1.4}>
                  {ownership}
                </AppText>
              </View>
            </View>
          </View>
        }
      />
    </PanelRow>
  );
});

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  result: { minWidth: 60, alignItems: 'flex-end' },
  ownership: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
