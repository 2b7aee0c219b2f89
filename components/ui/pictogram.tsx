import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { ABALAKOV_JUMP_SVG } from '@/assets/artwork/abalakov-jump';
import { COUNTERMOVEMENT_JUMP_SVG } from '@/assets/artwork/countermovement-jump';
import { COUNTERMOVEMENT_JUMP_LEFT_SVG } from '@/assets/artwork/countermovement-jump-left';
import { COUNTERMOVEMENT_JUMP_RIGHT_SVG } from '@/assets/artwork/countermovement-jump-right';
import { SQUAT_JUMP_SVG } from '@/assets/artwork/squat-jump';
import { AppText } from '@/components/ui/app-text';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { SMART_STEP_TITLES, type SmartGesture } from '@/lib/gestures';

const PICTOGRAMS: Record<SmartGesture, { svg: string; captions: string[] }> = {
  SJ: { svg: SQUAT_JUMP_SVG, captions: ['Hold', 'Push', 'Jump'] },
  CMJ: { svg: COUNTERMOVEMENT_JUMP_SVG, captions: ['Stand', 'Dip', 'Jump'] },
  CMJ_L: { svg: COUNTERMOVEMENT_JUMP_LEFT_SVG, captions: ['Balance', 'Dip', 'Jump'] },
  CMJ_R: { svg: COUNTERMOVEMENT_JUMP_RIGHT_SVG, captions: ['Balance', 'Dip', 'Jump'] },
  ABK: { svg: ABALAKOV_JUMP_SVG, captions: ['Stand', 'Swing back', 'Reach'] },
};

const ASPECT_RATIO = 420 / 228;

type PictogramProps = { gesture: SmartGesture; hasCaptions?: boolean; maxWidth?: number };

export const Pictogram = memo(function Pictogram({
  gesture,
  hasCaptions = false,
  maxWidth = 320,
}: PictogramProps) {
  const { colors } = useTheme();
  const { svg, captions } = PICTOGRAMS[gesture];

  return (
    <View
      accessible
      role="img"
      aria-label={`${SMART_STEP_TITLES[gesture]}: ${captions.join(', ')}`}
      style={[styles.pictogram, { maxWidth }]}
    >
      <View style={styles.drawing}>
        <SvgXml xml={svg} width="100%" height="100%" color={colors.primary} />
      </View>
      {hasCaptions && (
        <View style={styles.captions}>
          {captions.map((caption) => (
            <AppText
              key={caption}
              variant="smallBold"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.caption}
            >
              {caption}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pictogram: { width: '100%', alignSelf: 'center', gap: spacing.xs },
  drawing: { width: '100%', aspectRatio: ASPECT_RATIO },
  captions: { flexDirection: 'row' },
  caption: { flex: 1 },
});
