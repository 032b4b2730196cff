import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADIUS, SPACING } from '@/constants/layout';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useTheme, useTranslator } from '@/hooks/use-appearance';

import type { MainTabParamList } from './routes';

const TABS = {
  Home: { icon: 'home-variant', labelKey: 'common.tabs.home' },
  UmrahGuide: { icon: 'map-marker-path', labelKey: 'common.tabs.umrah' },
  PrayerTimes: { icon: 'mosque', labelKey: 'common.tabs.prayerTimes' },
  Adhkar: { icon: 'book-open-page-variant', labelKey: 'common.tabs.adhkar' },
} as const satisfies Record<keyof MainTabParamList, { icon: IconName; labelKey: string }>;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useTranslator();
  const { background, colors, scheme } = useTheme();
  const bottomColor = background.colors.at(-1);
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      <LinearGradient
        colors={[`${bottomColor}00`, `${bottomColor}FF`]}
        locations={[0, 0.8]}
        style={styles.fade}
      />
      <View style={styles.shadow}>
        <BlurView tint={scheme} intensity={40} style={styles.blur} />
        <View
          role="tablist"
          style={[styles.bar, { backgroundColor: colors.tabBar, borderColor: colors.border }]}
        >
          {state.routes.map((route, routeIndex) => {
            const { icon, labelKey } = TABS[route.name as keyof MainTabParamList];
            const isSelected = routeIndex === state.index;
            const color = isSelected ? 'accent' : 'textSecondary';
            return (
              <PressableScale
                key={route.key}
                role="tab"
                aria-label={t(labelKey)}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(route.name)}
                style={[styles.tab, isSelected && { backgroundColor: colors.accentSurface }]}
              >
                <Icon name={icon} color={color} />
                <AppText variant="caption" weight="medium" color={color} align="center" maxScale={1.15}>
                  {t(labelKey)}
                </AppText>
              </PressableScale>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  // Fades the content that scrolls under the bar into the background.
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  shadow: { borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
  blur: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.hero + SPACING.xs, overflow: 'hidden' },
  bar: { flexDirection: 'row', padding: SPACING.xs, borderWidth: 1, borderRadius: RADIUS.pill },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: SPACING.xs, borderRadius: RADIUS.pill },
});
