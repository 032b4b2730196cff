import { useIsFocused } from '@react-navigation/native';

import { selectIsInForeground } from '@/store/device/device-slice';

import { useAppSelector } from './use-store';

/** True while the enclosing screen has focus and the app is in the foreground. Timers and sensors depend on it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(selectIsInForeground);
  return isFocused && isInForeground;
}
