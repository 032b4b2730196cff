import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useCalculationLabel } from '@/hooks/use-calculation-label';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import {
  calculationOptionsReset,
  officialTimesOfferClosed,
  selectIsOfferPending,
} from '@/store/calculation/calculation-slice';

/** Shown after an arrival in Saudi Arabia with non-default options, until the user answers. */
export function OfficialTimesOffer(): ReactElement | null {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const label = useCalculationLabel();
  const isOfferPending = useAppSelector(selectIsOfferPending);
  if (!isOfferPending) return null;

  return (
    <Notice
      tone="accent"
      icon="mosque"
      title={t('calculation.offer.title')}
      message={t('calculation.offer.message', { label })}
      actions={[
        { label: t('calculation.offer.accept'), onPress: () => dispatch(calculationOptionsReset()) },
        { label: t('calculation.offer.decline'), onPress: () => dispatch(officialTimesOfferClosed()) },
      ]}
    />
  );
}
