import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { Canvas } from '@/components/ui/canvas';
import { CompactText } from '@/components/ui/compact-text';
import { useBottomInset } from '@/components/ui/use-bottom-inset';
import { size, spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useLayout } from '@/hooks/use-layout';

const MAX_WIDTHS = { form: size.formWidth, content: size.contentWidth, full: '100%' } as const;

/** Keeps the error message under a focused field clear of the keyboard too. */
const FOCUSED_FIELD_MARGIN = 56;

type ScreenLayoutProps = {
  /** Pinned above the content. */
  header?: ReactNode;
  children: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  actionBar?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** Pass false when a child scrolls, such as a `FlashList`. The content then fills the screen. */
  isScrollable?: boolean;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  /** The space between a focused field and the keyboard or the action bar. */
  focusedFieldMargin?: number;
  contentStyle?: StyleProp<ViewStyle>;
};

export function ScreenLayout({
  header,
  children,
  actionBar,
  width = 'content',
  isScrollable = true,
  refresh,
  focusedFieldMargin = FOCUSED_FIELD_MARGIN,
  contentStyle,
}: ScreenLayoutProps) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isWide = useLayout() === 'split' && width === 'full';
  const [actionBarHeight, setActionBarHeight] = useState(0);

  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }, isWide && styles.wideColumn];
  const paddingBottom = (actionBar ? 0 : bottomInset) + (isScrollable ? spacing.lg : 0);
  const content = [column, styles.content, { paddingBottom }, contentStyle];

  return (
    <Canvas>
      {header && (
        <View style={column}>
          <CompactText>{header}</CompactText>
        </View>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={actionBarHeight + focusedFieldMargin}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.scrollContent}
          refreshControl={
            refresh && (
              <RefreshControl
                refreshing={refresh.isRefreshing}
                onRefresh={refresh.onRefresh}
                tintColor={colors.primary}
              />
            )
          }
        >
          <View style={[styles.scrollContent, content]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, content]}>{children}</View>
      )}
      {actionBar && (
        <KeyboardStickyView
          offset={{ opened: Math.max(bottomInset - spacing.md, 0) }}
          onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
        >
          {actionBar}
        </KeyboardStickyView>
      )}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  wideColumn: { paddingHorizontal: spacing.xl },
  content: { gap: spacing.md },
  scrollContent: { flexGrow: 1 },
});
