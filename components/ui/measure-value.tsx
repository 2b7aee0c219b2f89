import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ColorName, TextVariant } from '@/constants/theme';

type MeasureValueProps = { value: string; unit?: string; variant?: TextVariant; color?: ColorName };

/** A formatted number followed by its smaller unit. */
export function MeasureValue({ value, unit, variant = 'numberLarge', color }: MeasureValueProps) {
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.5}
    >
      {value}
      {unit !== undefined && (
        <AppText variant="small" color="textTertiary" style={styles.unit}>{` ${unit}`}</AppText>
      )}
    </AppText>
  );
}

// A nested line height would replace that of the whole line on Android and iOS.
const styles = StyleSheet.create({ unit: { letterSpacing: 0, lineHeight: undefined } });
