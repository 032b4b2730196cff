import type { ViewStyle } from 'react-native';

import { useDirection } from '@/hooks/use-appearance';

/** Returns the style of a row whose children must line up with a drawing, which never mirrors. */
export function useLeftToRightRow(): ViewStyle {
  return { flexDirection: useDirection() === 'rtl' ? 'row-reverse' : 'row' };
}
