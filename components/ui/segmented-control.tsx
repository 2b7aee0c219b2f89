import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, spacing, type Theme } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useStyles } from '@/context/theme-context';

type SegmentedControlProps<Value extends string> = {
  /** The name of the group that screen readers announce. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  /** Also called for a press on the selected segment. */
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();

  function selectValue(selectedValue: Value) {
    haptics.play('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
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
      backgroundColor: colors.controlFill,
    },
    // The negative margin draws the selected segment's edge over the track's edge.
    segment: {
      flex: 1,
      minHeight: size.touchTarget,
      justifyContent: 'center',
      margin: -size.edge,
      padding: spacing.xs,
      borderRadius: radius.control,
      borderWidth: size.edge,
      borderColor: colors.transparent,
    },
    selected: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
  });
