import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';

/** A line between two rows. `inset` is its horizontal margin. */
export function Divider({ inset = SPACING.lg }: { inset?: number }): ReactElement {
  const { colors } = useTheme();

  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.border }} />;
}
