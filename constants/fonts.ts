import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';
import { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';

import { fontFamily } from '@/constants/theme';

export const FONT_ASSETS = {
  [fontFamily.regular]: Geist_400Regular,
  [fontFamily.medium]: Geist_500Medium,
  [fontFamily.semiBold]: Geist_600SemiBold,
  [fontFamily.bold]: Geist_700Bold,
  [fontFamily.monoMedium]: GeistMono_500Medium,
  [fontFamily.monoSemiBold]: GeistMono_600SemiBold,
};
