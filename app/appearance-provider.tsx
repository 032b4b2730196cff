import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { FONT_MULTIPLIERS, MAX_TEXT_SCALE } from '@/constants/typography';
import { AppearanceContext } from '@/hooks/use-appearance';
import { useSetting } from '@/hooks/use-store';
import { getTextDirection } from '@/lib/text/language';

/** Applies the language, theme and font size settings. The root `direction` mirrors the layout without a restart. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useSetting('lang');
  const themePreference = useSetting('theme');
  const fontMultiplier = FONT_MULTIPLIERS[useSetting('fontScale')];
  const systemScheme = useColorScheme();
  const textScale = Math.min(fontMultiplier * useWindowDimensions().fontScale, MAX_TEXT_SCALE);

  const isDark = (themePreference === 'system' ? systemScheme : themePreference) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const appearance = useMemo(() => ({ language, theme, textScale }), [language, theme, textScale]);

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <GestureHandlerRootView
        style={[
          styles.root,
          { direction: getTextDirection(language), backgroundColor: theme.background.colors[0] },
        ]}
      >
        {children}
      </GestureHandlerRootView>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
