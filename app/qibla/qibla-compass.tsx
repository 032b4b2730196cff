import { type ReactElement, useEffect } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import type { Coordinates } from '@/lib/geo/coordinates';
import { isFacingQibla } from '@/lib/qibla/heading-tracker';
import { triggerHaptic } from '@/store/device/device-thunks';

import { CompassDial } from './compass-dial';
import { TurnInstruction } from './turn-instruction';
import { useCompass } from './use-compass';

type QiblaCompassProps = { origin: Coordinates; bearingDegrees: number };

export function QiblaCompass({ origin, bearingDegrees }: QiblaCompassProps): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { screenReader } = useServices();
  const { headingDegrees, guidance, isUnavailable } = useCompass(origin, bearingDegrees);
  const isFacing = isFacingQibla(guidance);

  useEffect(() => {
    if (!isFacing) return;
    dispatch(triggerHaptic('success'));
    screenReader.announce(t('qibla.facing'));
  }, [isFacing, dispatch, screenReader, t]);

  return (
    <>
      <CompassDial headingDegrees={headingDegrees} bearingDegrees={bearingDegrees} isFacing={isFacing} />
      <TurnInstruction guidance={guidance} isUnavailable={isUnavailable} bearingDegrees={bearingDegrees} />
      {isUnavailable && (
        <Notice
          icon="compass-off-outline"
          title={t('qibla.noCompass.title')}
          message={t('qibla.noCompass.message')}
        />
      )}
      {guidance?.isAccurate === false && (
        <Notice
          icon="infinity"
          tone="danger"
          title={t('qibla.calibration.title')}
          message={t('qibla.calibration.message')}
        />
      )}
      {guidance?.isAccurate && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('qibla.tip')}
        </AppText>
      )}
    </>
  );
}
