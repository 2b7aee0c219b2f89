import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import type { TabParams } from '@/app/routes';
import { SideBarBattery } from '@/components/mat/side-bar-battery';
import { AppText, Icon, LogoMark, Touchable, type IconName } from '@/components/ui';
import { size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import { useLayout } from '@/hooks/use-layout';

const TAB_ICONS: Record<keyof TabParams, { active: IconName; inactive: IconName }> = {
  Athletes: { active: 'people', inactive: 'people-outline' },
  Team: { active: 'podium', inactive: 'podium-outline' },
  Mat: { active: 'bluetooth', inactive: 'bluetooth-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

/** The system's tab bars also limit their labels, which have no room to wrap. */
const MAX_LABEL_SCALE = 1.4;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  const isSideBar = useLayout() === 'split';

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textTertiary';
    const icons = TAB_ICONS[route.name as keyof TabParams];

    function selectTab() {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={route.name}
        aria-selected={isSelected}
        onPress={selectTab}
        style={[styles.tab, isSideBar ? styles.sideTab : styles.bottomTab]}
      >
        <Icon name={isSelected ? icons.active : icons.inactive} size={24} color={color} />
        <AppText variant="footnote" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {route.name}
        </AppText>
      </Touchable>
    );
  });

  if (!isSideBar) {
    return (
      <View style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.bottomTabs}>
          {tabs}
        </View>
      </View>
    );
  }

  return (
    <View
      style={[
        styles.sideBar,
        {
          paddingTop: insets.top + spacing.md,
          paddingBottom: insets.bottom + spacing.lg,
          paddingLeft: insets.left,
        },
      ]}
    >
      <LogoMark />
      <View role="tablist" style={styles.sideTabs}>
        {tabs}
      </View>
      <SideBarBattery />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bottomBar: {
      backgroundColor: colors.panelSolid,
      borderTopWidth: size.edge,
      borderColor: colors.separator,
    },
    bottomTabs: {
      width: '100%',
      maxWidth: size.contentWidth,
      alignSelf: 'center',
      flexDirection: 'row',
    },
    sideBar: {
      alignItems: 'center',
      gap: spacing.xl,
      backgroundColor: colors.panelSolid,
      borderRightWidth: size.edge,
      borderColor: colors.separator,
    },
    sideTabs: { flex: 1, width: size.sideBar - size.edge },
    tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
    bottomTab: { flex: 1, minHeight: 52 },
    sideTab: { minHeight: 70 },
  });
