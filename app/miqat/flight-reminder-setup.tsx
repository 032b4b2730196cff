import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTranslator } from '@/hooks/use-appearance';

import { FlightTimeForm } from './flight-time-form';

const DESTINATIONS = ['jeddahOrTaif', 'madinah'] as const;

export function FlightReminderSetup(): ReactElement {
  const t = useTranslator();
  const [destination, setDestination] = useState<(typeof DESTINATIONS)[number]>('jeddahOrTaif');

  return (
    <>
      <SegmentedControl
        label={t('miqat.flight.destinationQuestion')}
        segments={DESTINATIONS.map((value) => ({ value, label: t(`miqat.flight.destinations.${value}`) }))}
        value={destination}
        onChange={setDestination}
      />
      {destination === 'madinah' ? (
        <Notice
          tone="accent"
          icon="map-marker-check-outline"
          title={t('miqat.flight.madinahTitle')}
          message={t('miqat.flight.madinahAdvice')}
        />
      ) : (
        <>
          <FlightTimeForm />
          <AppText variant="caption" color="textSecondary">
            {t('miqat.flight.disclaimer')}
          </AppText>
        </>
      )}
    </>
  );
}
