import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { radius, size, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

type BarLabelProps = { text: string; isEmphasized?: boolean };

export function BarLabel({ text, isEmphasized = false }: BarLabelProps) {
  return (
    <AppText
      variant="footnote"
      color={isEmphasized ? 'textPrimary' : 'textTertiary'}
      align="center"
      allowFontScaling={false}
    >
      {text}
    </AppText>
  );
}

type UncountedBarProps = { isDiscarded: boolean; hasIcon?: boolean };

/** Replaces the bar of an invalid or discarded trial. */
export function UncountedBar({ isDiscarded, hasIcon = true }: UncountedBarProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.box, !isDiscarded && styles.invalidBox]}>
      {hasIcon && <Icon name="close" size={14} color={isDiscarded ? 'textTertiary' : 'caution'} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    box: {
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.bar,
      borderWidth: size.edge,
      borderStyle: 'dashed',
      borderColor: colors.outline,
    },
    invalidBox: { borderColor: colors.cautionMark },
  });
