import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { getAdhkarItems } from '@/lib/adhkar/adhkar-items';
import type { AdhkarSession } from '@/lib/adhkar/adhkar-progress';
import { selectUnfinishedItemCount } from '@/store/adhkar/adhkar-selectors';

type WindowProgress = { fraction: number; isFinished: boolean; label: string };

/** Re-renders the caller when an item is finished or reopened, not on every count. */
export function useWindowProgress(session: AdhkarSession): WindowProgress {
  const t = useTranslator();
  const total = getAdhkarItems(session.window).length;
  const done = total - useAppSelector((state) => selectUnfinishedItemCount(state, session));
  const isFinished = done === total;

  return {
    fraction: done / total,
    isFinished,
    label: isFinished ? t('adhkar.allDone') : t('adhkar.progress', { done, total }),
  };
}
