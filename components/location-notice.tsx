import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LabeledAction } from '@/components/ui/labeled-action';
import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useLocationName } from '@/hooks/use-location-name';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import { describeClockDifference } from '@/lib/location/describe-clock-difference';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { selectDeviceTimeZone } from '@/store/device/device-slice';
import { selectActiveLocation } from '@/store/location/location-selectors';

import { GpsFailureNotice } from './gps-failure-notice';

/** Every daylight saving transition falls on a quarter hour. */
const OFFSET_CHECK_INTERVAL_MS = 15 * MS_PER_MINUTE;

function TimeZoneNotice({ tz }: { tz: string }): ReactElement | null {
  const t = useTranslator();
  const deviceTz = useAppSelector(selectDeviceTimeZone);
  const nowMs = useNow(OFFSET_CHECK_INTERVAL_MS);
  const message = describeClockDifference({ tz, deviceTz, nowMs }, t);

  return message ? <Notice icon="clock-outline" message={message} /> : null;
}

function usePickCityAction(): LabeledAction {
  const t = useTranslator();
  const navigation = useNavigation();
  return { label: t('location.pickCity'), onPress: () => navigation.navigate('Cities') };
}

/** Names the fallback location after a failed GPS read. Renders nothing otherwise. */
export function FallbackLocationNotice(): ReactElement | null {
  const t = useTranslator();
  const source = useAppSelector(selectActiveLocation)?.source;
  const name = useLocationName();
  const pickCityAction = usePickCityAction();
  if (source !== 'fallback-city' && source !== 'last-fix') return null;

  return (
    <GpsFailureNotice message={t(`location.notice.${source}`, { name })} alternativeAction={pickCityAction} />
  );
}

/**
 * What the user must know about the location behind the prayer times: that there is none, that it is a
 * fallback, or that its clock differs from the phone's. Renders nothing otherwise.
 */
export function LocationNotice(): ReactElement {
  const t = useTranslator();
  const location = useAppSelector(selectActiveLocation);
  const pickCityAction = usePickCityAction();

  if (!location) {
    return (
      <Notice icon="map-marker-outline" message={t('location.notice.none')} actions={[pickCityAction]} />
    );
  }
  return (
    <>
      <FallbackLocationNotice />
      <TimeZoneNotice tz={location.tz} />
    </>
  );
}
