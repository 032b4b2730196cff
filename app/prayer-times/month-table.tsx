import { Fragment, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import type { TimetableDescription } from '@/lib/prayer-times/describe-timetable';
import { PRAYER_TIME_NAMES } from '@/lib/prayer-times/prayer-day';
import { Divider } from '@/components/ui/divider';

import { MonthRow } from './month-row';

function ColumnHeadings(): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.headings, { borderColor: colors.border }]}>
      {PRAYER_TIME_NAMES.map((name) => (
        <AppText
          key={name}
          variant="caption"
          weight="medium"
          color="accent"
          align="center"
          maxScale={1}
          style={styles.heading}
        >
          {t(`prayerTimes.names.${name}`)}
        </AppText>
      ))}
    </View>
  );
}

/** Opens scrolled to today's row, if the month has it. */
export function MonthTable({
  timetable,
  today,
}: {
  timetable: TimetableDescription;
  today: string;
}): ReactElement {
  const t = useTranslator();
  const isNarrow = useIsNarrowLayout();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const precedingRowCount = isNarrow ? 0 : 2;
    scrollRef.current?.scrollTo({
      y: Math.max(0, layout.y - SPACING.xs - precedingRowCount * (layout.height + SPACING.xs)),
      animated: false,
    });
  }

  return (
    <View style={[useCardStyle(), styles.table]}>
      {!isNarrow && <ColumnHeadings />}
      <ScrollView ref={scrollRef} contentContainerStyle={styles.rows}>
        {timetable.rows.map((row, rowIndex) => (
          <Fragment key={row.date}>
            {rowIndex > 0 && <Divider inset={SPACING.md} />}
            <MonthRow
              row={row}
              isToday={row.date === today}
              isNarrow={isNarrow}
              onLayout={row.date === today ? scrollToRow : undefined}
            />
          </Fragment>
        ))}
      </ScrollView>
      {timetable.hasEstimatedTimes && (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.legend}>
          {t('prayerTimes.estimatedLegend')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, overflow: 'hidden' },
  headings: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  heading: { flex: 1 },
  rows: { gap: 2, padding: SPACING.xs },
  legend: { padding: SPACING.xs },
});
