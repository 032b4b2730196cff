import type { ReactElement } from 'react';

import type { LabeledAction } from '@/components/ui/labeled-action';
import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectIsLocating, selectPositionFailure } from '@/store/location/location-slice';
import { switchToGps } from '@/store/location/location-thunks';

type GpsFailureNoticeProps = {
  /** Names the location that is in use instead. The default message is advice on the failure. */
  message?: string;
  /** Offered beside a retry. Without it the notice has no retry, as the caller has a GPS control of its own. */
  alternativeAction?: LabeledAction;
};

/** Says why the latest GPS read failed. Renders nothing if it did not. */
export function GpsFailureNotice({ message, alternativeAction }: GpsFailureNoticeProps): ReactElement | null {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { systemSettings } = useServices();
  const failure = useAppSelector(selectPositionFailure);
  const isLocating = useAppSelector(selectIsLocating);
  if (!failure) return null;

  const settingsAction = { label: t('common.openSystemSettings'), onPress: () => systemSettings.open() };
  const retryAction = {
    label: t(failure === 'permission-required' ? 'location.allow' : 'common.retry'),
    onPress: () => void dispatch(switchToGps()),
  };
  const recoveryAction = failure === 'denied' ? settingsAction : alternativeAction && retryAction;

  return (
    <Notice
      icon="map-marker-alert-outline"
      title={t(isLocating ? 'location.locating' : `location.failure.${failure}.title`)}
      message={message ?? t(`location.failure.${failure}.advice`)}
      actions={[recoveryAction, alternativeAction].filter((action) => action !== undefined)}
    />
  );
}
