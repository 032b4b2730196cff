import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationService, PositionResult } from './location';
import { withPositionTimeout } from './with-position-timeout';

// Below High, Android relies on network positioning, which fails for a traveller without mobile data.
// iOS uses satellites whenever it needs them, but at High it delays an indoor fix to refine it.
const ACCURACY = Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced;

async function readDevicePosition(): Promise<PositionResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };

  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted) return { status: canAskAgain ? 'permission-required' : 'denied' };

  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: ACCURACY,
    mayShowUserSettingsDialog: false,
  });
  return {
    status: 'success',
    coordinates: { lat: coords.latitude, lng: coords.longitude },
    accuracyMeters: coords.accuracy,
  };
}

export function createDeviceLocation(): LocationService {
  return {
    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    getPosition: () => withPositionTimeout(readDevicePosition()),
  };
}
