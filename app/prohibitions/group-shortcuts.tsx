import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import type { RulingGroup } from '@/lib/content/prohibitions';

import { GROUP_ICONS } from './ruling-icons';

const SHORTCUT_GROUPS = ['men', 'women', 'expiation', 'allowed'] as const;

export function GroupShortcuts({ onSelect }: { onSelect(group: RulingGroup): void }): ReactElement {
  const t = useTranslator();

  return (
    <View style={styles.row}>
      {SHORTCUT_GROUPS.map((group) => (
        <PressableCard
          key={group}
          aria-label={t(`prohibitions.headings.${group}`)}
          onPress={() => onSelect(group)}
          style={styles.shortcut}
        >
          <Icon name={GROUP_ICONS[group]} color="accent" />
          <AppText variant="caption" weight="medium" align="center" maxScale={1.15}>
            {t(`prohibitions.shortcuts.${group}`)}
          </AppText>
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
