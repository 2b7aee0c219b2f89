import { StyleSheet, View } from 'react-native';

import { size, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

type SeparatorProps = { isVertical?: boolean };

export function Separator({ isVertical = false }: SeparatorProps) {
  const styles = useStyles(createStyles);

  return <View style={isVertical ? styles.vertical : styles.horizontal} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    horizontal: { alignSelf: 'stretch', height: size.edge, backgroundColor: colors.separator },
    vertical: { alignSelf: 'stretch', width: size.edge, backgroundColor: colors.separator },
  });
