import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/context/theme-context';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompact } from '@/hooks/use-is-compact';
import { formatBandLimits } from '@/lib/format/band-limits';
import { BANDS, calculateScalePosition, getBand, type BandedIndicator } from '@/lib/metrics/bands';

const INACTIVE_OPACITY = 0.38;
const SEGMENT_HEIGHT = 8;
const MARKER_WIDTH = 9;
const MARKER_HEIGHT = 22;

type BandScaleProps = { indicator: BandedIndicator; valuePct: number };

export function BandScale({ indicator, valuePct }: BandScaleProps) {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const formatter = useFormatter();
  // In a compact window, "Moderate 5–9.9" would break at its dash.
  const isCompact = useIsCompact();
  const activeBand = getBand(indicator, valuePct);
  const limits = BANDS[indicator].map((band) => formatBandLimits(indicator, band, formatter));

  return (
    <View accessible role="img" aria-label={`Bands: ${limits.join(', ')}`} style={styles.scale}>
      {BANDS[indicator].map((band, index) => (
        <View key={band.name} style={styles.band}>
          <View
            style={[
              styles.segment,
              { backgroundColor: tones[band.tone].mark },
              band !== activeBand && styles.inactiveSegment,
            ]}
          />
          <AppText
            variant="footnote"
            color={band === activeBand ? 'textPrimary' : 'textTertiary'}
            align="center"
          >
            {isCompact ? limits[index]?.replace(' ', '\n') : limits[index]}
          </AppText>
        </View>
      ))}
      <View
        style={[styles.marker, { left: `${calculateScalePosition(indicator, valuePct) * 100}%` }]}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scale: { flexDirection: 'row', gap: 3 },
    band: { flex: 1 },
    segment: {
      height: SEGMENT_HEIGHT,
      marginTop: (MARKER_HEIGHT - SEGMENT_HEIGHT) / 2,
      marginBottom: spacing.sm,
      borderRadius: radius.bar,
    },
    inactiveSegment: { opacity: INACTIVE_OPACITY },
    marker: {
      position: 'absolute',
      top: 0,
      width: MARKER_WIDTH,
      height: MARKER_HEIGHT,
      marginLeft: -MARKER_WIDTH / 2,
      borderWidth: 2,
      borderRadius: radius.full,
      borderColor: colors.panelSolid,
      backgroundColor: colors.textPrimary,
    },
  });
