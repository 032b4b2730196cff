import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { useNow } from '@/hooks/use-now';
import { formatCountdown } from '@/lib/time/format-duration';
import { MS_PER_SECOND } from '@/lib/time/units';

/** A widget has a fixed size, so its text ignores the font size settings. */
export function PreviewText(props: AppTextProps): ReactElement {
  return <AppText variant="label" maxScale={1} numberOfLines={1} {...props} />;
}

export function PreviewCountdown({
  endMs,
  color,
}: { endMs: number } & Pick<AppTextProps, 'color'>): ReactElement {
  const nowMs = useNow(MS_PER_SECOND);

  return (
    <PreviewText variant="display" fontSize={28} color={color} writingDirection="ltr" hasTabularDigits>
      {formatCountdown(endMs - nowMs)}
    </PreviewText>
  );
}
