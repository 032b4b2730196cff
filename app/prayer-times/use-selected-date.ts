import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useToday } from '@/hooks/use-today';

type SelectedDate = { date: string; today: string; selectDate(isoDate: string): void };

/**
 * The date that the user is browsing. It returns to today when the screen loses focus or the day changes, so
 * that another day's times are never mistaken for today's.
 */
export function useSelectedDate(): SelectedDate {
  const today = useToday();
  const [selection, setSelection] = useState<{ date: string; selectedOn: string } | null>(null);

  useFocusEffect(useCallback(() => () => setSelection(null), []));

  return {
    date: selection?.selectedOn === today ? selection.date : today,
    today,
    selectDate: (date) => setSelection({ date, selectedOn: today }),
  };
}
