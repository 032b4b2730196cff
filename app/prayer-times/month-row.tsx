import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import type { TimetableRow } from '@/lib/prayer-times/describe-timetable';

type MonthRowProps = {
  row: TimetableRow;
  isToday: boolean;
  /** True in a narrow layout, where the times take two lines and each carries its own label. */
  isNarrow: boolean;
  onLayout?(event: LayoutChangeEvent): void;
};

export function MonthRow({ row, isToday, isNarrow, onLayout }: MonthRowProps): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const separator = t('prayerTimes.listSeparator');
  const title = isToday ? [t('prayerTimes.today'), row.title].join(separator) : row.title;
  const dayColor = row.isFriday ? 'accent' : 'textSecondary';
  const titleColor = isToday ? 'gold' : dayColor;

  return (
    <View
      accessible
      aria-label={[title, row.subtitle, ...row.cells.map((cell) => cell.spokenText)].join(separator)}
      onLayout={onLayout}
      style={[
        styles.row,
        row.isFriday && { backgroundColor: colors.accentSurface },
        isToday && { backgroundColor: colors.goldSurface, borderColor: colors.gold },
      ]}
    >
      <View style={styles.dates}>
        {row.isFriday && <Icon name="mosque" size={16} color={titleColor} />}
        <AppText variant="caption" weight="medium" color={titleColor} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.subtitle}>
          {row.subtitle}
        </AppText>
      </View>
      <View style={[styles.cells, isNarrow && styles.narrowCells]}>
        {row.cells.map(({ name, label, shortTime }) => (
          <View key={name} style={isNarrow ? styles.narrowCell : styles.cell}>
            {isNarrow && (
              <AppText variant="caption" color="textSecondary" align="center" maxScale={1.5}>
                {label}
              </AppText>
            )}
            <AppText weight={isToday ? 'bold' : 'medium'} align="center" maxScale={isNarrow ? 1.5 : 1.05}>
              {shortTime}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.iconButton,
  },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  subtitle: { flexShrink: 1 },
  cells: { flexDirection: 'row' },
  narrowCells: { flexWrap: 'wrap' },
  cell: { flex: 1 },
  narrowCell: { width: '33.3%' },
});
