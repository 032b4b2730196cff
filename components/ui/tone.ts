import type { ColorName } from '@/constants/theme';

export type Tone = 'accent' | 'gold' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { content: ColorName; surface: ColorName }> = {
  accent: { content: 'accent', surface: 'accentSurface' },
  gold: { content: 'gold', surface: 'goldSurface' },
  danger: { content: 'danger', surface: 'dangerSurface' },
  neutral: { content: 'textSecondary', surface: 'card' },
};
