import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui';
import { FONT_ASSETS } from '@/constants/fonts';
import { size, spacing, themes } from '@/constants/theme';
import { ThemeContext } from '@/context/theme-context';
import { AthleteControls } from '@/dev/control-panel/athlete-controls';
import { DeviceControls, type NetworkSwitch } from '@/dev/control-panel/device-controls';
import { PanelHeader } from '@/dev/control-panel/panel-header';
import type { SimulatedMat } from '@/dev/mat/simulated-mat';

const SIDE_PANEL_WIDTH = 300;
/** The app picks its layout from the window's width, so it must keep its 900 pt beside the panel. */
const MIN_SIDE_BY_SIDE_WIDTH = 900 + SIDE_PANEL_WIDTH;
const EXPANDED_HEIGHT_RATIO = 0.3;
const DEFAULT_HEIGHT_CM = 32;

type ControlPanelProps = { mat: SimulatedMat; network: NetworkSwitch; children: ReactNode };

/** Shares the window with the app, and so never covers it. */
export function ControlPanel({ mat, network, children }: ControlPanelProps) {
  const { width } = useWindowDimensions();
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const isBeside = width >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <SafeAreaProvider style={isBeside && styles.row}>
      <View style={styles.app}>{children}</View>
      <ThemeContext value={themes.dark}>
        <SafeAreaView
          role="complementary"
          aria-label="Simulator"
          edges={isBeside ? ['top', 'right', 'bottom'] : ['left', 'right', 'bottom']}
          style={[styles.panel, isBeside ? styles.side : styles.strip]}
        >
          {areFontsLoaded && <Controls mat={mat} network={network} isCollapsible={!isBeside} />}
        </SafeAreaView>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

type ControlsProps = { mat: SimulatedMat; network: NetworkSwitch; isCollapsible: boolean };

function Controls({ mat, network, isCollapsible }: ControlsProps) {
  const { height } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [heightCm, setHeightCm] = useState(DEFAULT_HEIGHT_CM);

  return (
    <>
      <PanelHeader
        mat={mat}
        isExpanded={isExpanded}
        onToggle={isCollapsible ? () => setIsExpanded(!isExpanded) : undefined}
      >
        <ActionButton
          label="Jump"
          icon="arrow-up"
          isCompact
          onPress={() => mat.jump({ heightCm })}
        />
      </PanelHeader>
      {(isExpanded || !isCollapsible) && (
        <ScrollView
          style={isCollapsible && { height: height * EXPANDED_HEIGHT_RATIO }}
          contentContainerStyle={styles.controls}
        >
          <AthleteControls mat={mat} heightCm={heightCm} onHeightChange={setHeightCm} />
          <DeviceControls mat={mat} network={network} />
        </ScrollView>
      )}
    </>
  );
}

const { colors } = themes.dark;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  app: { flex: 1, overflow: 'hidden' },
  panel: { backgroundColor: colors.canvasBottom, borderColor: colors.outline },
  side: { width: SIDE_PANEL_WIDTH, borderLeftWidth: size.edge, paddingTop: spacing.sm },
  strip: { borderTopWidth: size.edge },
  controls: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
});
