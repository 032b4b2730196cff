import type { AdhkarTabParamList } from '@/app/navigation/routes';
import type { AdhkarWindow } from '@/lib/adhkar/adhkar-window';

export const WINDOW_ROUTES: Record<AdhkarWindow, keyof AdhkarTabParamList> = {
  morning: 'Morning',
  evening: 'Evening',
};
