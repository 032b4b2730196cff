import { type ReactElement, type ReactNode, use, useMemo } from 'react';

import type { Theme } from '@/constants/theme';
import { AppearanceContext } from '@/hooks/use-appearance';

/** Renders `children` in `theme` whatever the user's setting, for a surface whose fill is fixed. */
export function ThemeOverride({ theme, children }: { theme: Theme; children: ReactNode }): ReactElement {
  const appearance = use(AppearanceContext);
  const overriddenAppearance = useMemo(() => ({ ...appearance, theme }), [appearance, theme]);

  return <AppearanceContext value={overriddenAppearance}>{children}</AppearanceContext>;
}
