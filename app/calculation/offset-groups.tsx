import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { convertToAdjustedHijri } from '@/lib/hijri/convert-to-hijri';
import { MAX_HIJRI_OFFSET_DAYS, MAX_MINUTE_OFFSET } from '@/lib/prayer-times/calculation-options';
import { PRAYER_NAMES, type PrayerDay, type PrayerName } from '@/lib/prayer-times/prayer-day';
import { formatClockTime } from '@/lib/time/format-clock-time';
import { formatHijriDate } from '@/lib/time/format-date';
import {
  calculationOptionsChanged,
  selectCalculationOptions,
  selectHijriOffsetDays,
} from '@/store/calculation/calculation-slice';

import { OffsetRow } from './offset-row';

function GroupFootnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {text}
    </AppText>
  );
}

/** `prayerDay` supplies the time shown in each row; it is undefined without a location. */
export function MinuteOffsetGroup({ prayerDay }: { prayerDay?: PrayerDay }): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const clockFormat = useClockFormat();
  const offsets = useAppSelector(selectCalculationOptions).minuteOffsetsByPrayer;

  function setOffset(name: PrayerName, offset: number): void {
    dispatch(calculationOptionsChanged({ minuteOffsetsByPrayer: { ...offsets, [name]: offset } }));
  }

  return (
    <>
      <ListGroup title={t('calculation.offsets.title')}>
        {PRAYER_NAMES.map((name) => {
          const prayer = t(`prayerTimes.names.${name}`);
          return (
            <OffsetRow
              key={name}
              title={prayer}
              subtitle={prayerDay && formatClockTime(Date.parse(prayerDay[name]), clockFormat)}
              offset={offsets[name] ?? 0}
              maxOffset={MAX_MINUTE_OFFSET}
              decreaseLabel={t('calculation.offsets.decrease', { prayer })}
              increaseLabel={t('calculation.offsets.increase', { prayer })}
              onChange={(offset) => setOffset(name, offset)}
            />
          );
        })}
      </ListGroup>
      <GroupFootnote text={t('calculation.offsets.description')} />
      {(offsets.maghrib ?? 0) < 0 && (
        <Notice tone="danger" icon="alert-outline" message={t('calculation.offsets.earlyMaghribWarning')} />
      )}
      {(offsets.fajr ?? 0) > 0 && <Notice message={t('calculation.offsets.lateFajrWarning')} />}
    </>
  );
}

export function HijriOffsetGroup({ today }: { today: string }): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const offsetDays = useAppSelector(selectHijriOffsetDays);

  return (
    <>
      <ListGroup title={t('calculation.hijriOffset.title')}>
        <OffsetRow
          title={t('prayerTimes.today')}
          subtitle={formatHijriDate(convertToAdjustedHijri(today, offsetDays), t)}
          offset={offsetDays}
          maxOffset={MAX_HIJRI_OFFSET_DAYS}
          decreaseLabel={t('calculation.hijriOffset.decrease')}
          increaseLabel={t('calculation.hijriOffset.increase')}
          onChange={(hijriOffsetDays) => dispatch(calculationOptionsChanged({ hijriOffsetDays }))}
        />
      </ListGroup>
      <GroupFootnote text={t('calculation.hijriOffset.description')} />
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
