import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { RadioRow } from '@/components/ui/list-row';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { CALCULATION_METHODS, METHOD_IDS, type MethodId } from '@/lib/prayer-times/calculation-methods';
import { ASR_SHADOW_FACTORS } from '@/lib/prayer-times/calculation-options';
import type { Translator } from '@/locales/get-translator';
import { calculationOptionsChanged, selectCalculationOptions } from '@/store/calculation/calculation-slice';

const ASR_KEYS_BY_SHADOW_FACTOR = { 1: 'standard', 2: 'hanafi' } as const;

function describeMethod(methodId: MethodId, t: Translator): string {
  const { fajrDepressionDegrees: fajrDegrees, isha } = CALCULATION_METHODS[methodId];
  const rule =
    'depressionDegrees' in isha
      ? t('calculation.methodAngles', { fajrDegrees, ishaDegrees: isha.depressionDegrees })
      : t('calculation.methodInterval', { fajrDegrees, ishaMinutes: isha.intervalMinutes });
  return `${t(`calculation.methods.${methodId}.region`)}\n${rule}`;
}

export function MethodGroup(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectCalculationOptions);

  return (
    <ListGroup title={t('calculation.methodTitle')}>
      {METHOD_IDS.map((method) => (
        <RadioRow
          key={method}
          title={t(`calculation.methods.${method}.name`)}
          subtitle={describeMethod(method, t)}
          isSelected={method === options.method}
          onSelect={() => dispatch(calculationOptionsChanged({ method }))}
        />
      ))}
    </ListGroup>
  );
}

export function AsrGroup(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectCalculationOptions);

  return (
    <ListGroup title={t('calculation.asr.title')}>
      {ASR_SHADOW_FACTORS.map((asrShadowFactor) => (
        <RadioRow
          key={asrShadowFactor}
          title={t(`calculation.asr.${ASR_KEYS_BY_SHADOW_FACTOR[asrShadowFactor]}.name`)}
          subtitle={t(`calculation.asr.${ASR_KEYS_BY_SHADOW_FACTOR[asrShadowFactor]}.description`)}
          isSelected={asrShadowFactor === options.asrShadowFactor}
          onSelect={() => dispatch(calculationOptionsChanged({ asrShadowFactor }))}
        />
      ))}
    </ListGroup>
  );
}
