import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import type { FontSource } from 'expo-font';

import { HADITH_FONT, INTERFACE_FONTS, QURAN_FONT } from '@/constants/typography';

export const FONT_ASSETS: Record<string, FontSource> = {
  [INTERFACE_FONTS.regular]: Rubik_400Regular,
  [INTERFACE_FONTS.medium]: Rubik_500Medium,
  [INTERFACE_FONTS.bold]: Rubik_700Bold,
  [HADITH_FONT]: ScheherazadeNew_400Regular,
  [QURAN_FONT]: require('@/assets/fonts/uthmanic-hafs-v22.ttf'),
  ...MaterialCommunityIcons.font,
};
