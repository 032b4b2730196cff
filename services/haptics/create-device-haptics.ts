import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEvent, Haptics } from './haptics';

const FEEDBACK_BY_EVENT: Record<HapticEvent, () => Promise<void>> = {
  press: () => selectionAsync(),
  count: () => impactAsync(ImpactFeedbackStyle.Light),
  round: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createDeviceHaptics(): Haptics {
  return { trigger: (event) => void FEEDBACK_BY_EVENT[event]() };
}
