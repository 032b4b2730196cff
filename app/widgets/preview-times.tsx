import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYER_ICONS } from '@/components/prayer-icons';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';
import type { WidgetPrayerEntry } from '@/lib/widgets/widget-timeline';
import { WIDGET_PALETTES } from '@/widgets/widget-palettes';

import { PreviewText } from './preview-text';

export function PreviewStrip({ entry }: { entry: WidgetPrayerEntry }): ReactElement {
  const highlight = { backgroundColor: WIDGET_PALETTES[useTheme().scheme].highlight };
  const prayerTimes = entry.day.times.filter(({ name }) => name !== 'sunrise');

  return (
    <View style={styles.strip}>
      {prayerTimes.map(({ name, label, digits }) => {
        const isNext = name === entry.nextPrayer.name;
        return (
          <View key={name} style={[styles.cell, isNext && highlight]}>
            <PreviewText fontSize={12} color={isNext ? 'gold' : 'textSecondary'}>
              {label}
            </PreviewText>
            <PreviewText fontSize={15} weight="bold" color={isNext ? 'gold' : 'text'}>
              {digits}
            </PreviewText>
          </View>
        );
      })}
    </View>
  );
}

export function PreviewTable({ entry }: { entry: WidgetPrayerEntry }): ReactElement {
  const highlight = { backgroundColor: WIDGET_PALETTES[useTheme().scheme].highlight };

  return (
    <View style={styles.table}>
      {entry.day.times.map(({ name, label, time }) => {
        const isNext = name === entry.nextPrayer.name;
        const textProps = isNext ? ({ weight: 'bold', color: 'gold' } as const) : {};
        return (
          <View key={name} style={[styles.row, isNext && highlight]}>
            <Icon name={PRAYER_ICONS[name]} size={18} color={isNext ? 'gold' : 'textSecondary'} />
            <PreviewText fontSize={15} style={styles.label} {...textProps}>
              {label}
            </PreviewText>
            <PreviewText fontSize={15} {...textProps}>
              {time}
            </PreviewText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginTop: 'auto' },
  cell: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: 12 },
  table: { flex: 1, paddingTop: SPACING.sm },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    borderRadius: 12,
  },
  label: { flex: 1 },
});
