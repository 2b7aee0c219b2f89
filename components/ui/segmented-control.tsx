import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, spacing, type Theme } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useStyles } from '@/context/theme-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';

type SegmentedControlProps<Value extends string> = {
  /** The name of the group that screen readers announce. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  /** Also called for a press on the selected segment. */
  onChange: (value: Value) => void;
  /** Sizes each segment by its label, for labels that equal widths would break. */
  isProportional?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isProportional = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const hasLargeText = useHasLargeText();

  function selectValue(selectedValue: Value) {
    haptics.play('selection');
    onChange(selectedValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrapping, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[
              styles.segment,
              isProportional || hasLargeText ? styles.proportional : styles.equal,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="smallBold"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radius.control,
      borderWidth: size.edge,
      borderColor: colors.outline,
      backgroundColor: colors.fieldFill,
    },
    // The negative margin draws the selected segment's edge over the track's edge.
    segment: {
      minHeight: size.touchTarget,
      justifyContent: 'center',
      margin: -size.edge,
      padding: spacing.xs,
      borderRadius: radius.control,
      borderWidth: size.edge,
      borderColor: colors.transparent,
    },
    wrapping: { flexWrap: 'wrap' },
    equal: { flex: 1 },
    proportional: { flexGrow: 1, flexShrink: 1, minWidth: size.touchTarget },
    selected: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
  });
