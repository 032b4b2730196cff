import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';

const SHORTCUTS = [
  { route: 'Qibla', icon: 'compass-outline', labelKey: 'home.shortcuts.qibla' },
  { route: 'Tasbih', icon: 'counter', labelKey: 'home.shortcuts.tasbih' },
  { route: 'Prohibitions', icon: 'hand-back-left-off-outline', labelKey: 'home.shortcuts.prohibitions' },
] as const;

export function HomeShortcuts(): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ route, icon, labelKey }) => (
        <PressableCard
          key={route}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
          style={[styles.card, !isNarrowLayout && styles.equalWidth]}
        >
          <IconBadge icon={icon} />
          <AppText variant="caption" weight="medium" align="center">
            {t(labelKey)}
          </AppText>
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // In a narrow layout a long label widens its card instead of breaking.
  card: {
    flexGrow: 1,
    minWidth: '26%',
    alignItems: 'center',
    gap: 6,
    padding: SPACING.sm,
    paddingTop: SPACING.md,
  },
  equalWidth: { flexBasis: 0, paddingHorizontal: SPACING.xs },
});
