import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertPermission } from './alert-scheduler';

/**
 * On Android 13 and later, expo-notifications reports `denied` with `canAskAgain` both before the
 * first prompt and after one refusal. This key records the prompt, to distinguish the two.
 */
const ANDROID_PROMPT_KEY = 'android-alert-permission-prompted';

export async function readDeviceAlertPermission(): Promise<AlertPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  const mayPrecedeFirstPrompt = Platform.OS === 'android' && !granted && canAskAgain;

  if (mayPrecedeFirstPrompt && (await AsyncStorage.getItem(ANDROID_PROMPT_KEY)) === null) {
    return 'undetermined';
  }
  return status;
}

export async function requestDeviceAlertPermission(): Promise<AlertPermission> {
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });

  if (Platform.OS === 'android') {
    await AsyncStorage.setItem(ANDROID_PROMPT_KEY, 'true');
  }
  return status;
}
