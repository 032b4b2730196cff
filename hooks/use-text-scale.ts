import { useWindowDimensions } from 'react-native';

import { useFontMultiplier } from './use-appearance';

/** Returns the factor by which text is enlarged: the app's font size setting times the system's. */
export function useTextScale(): number {
  return useFontMultiplier() * useWindowDimensions().fontScale;
}
