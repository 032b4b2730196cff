import { useWindowDimensions } from 'react-native';

import { useTextScale } from './use-appearance';

/** The least window width, at the default text size, that fits a row of prayer names. */
const MIN_WIDE_LAYOUT_WIDTH = 335;

/** True on a small phone or with large text, where a row of times must wrap. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useTextScale() < MIN_WIDE_LAYOUT_WIDTH;
}
