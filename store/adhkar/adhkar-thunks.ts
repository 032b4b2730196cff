import type { AdhkarItem } from '@/lib/adhkar/adhkar-items';
import { getAdhkarScope, getItemCount, setItemCount } from '@/lib/adhkar/adhkar-progress';
import type { AdhkarWindow } from '@/lib/adhkar/adhkar-window';
import { triggerHaptic } from '@/store/device/device-thunks';
import { selectTranslator } from '@/store/settings/settings-slice';
import type { AppThunk } from '@/store/store-types';

import { selectAdhkarPeriod } from './adhkar-selectors';
import { adhkarRecordChanged, selectAdhkarProgress } from './adhkar-slice';

/** Returns the new count, or null when it would leave the range from 0 to `item.repeat`. */
function changeAdhkarCount(window: AdhkarWindow, item: AdhkarItem, delta: 1 | -1): AppThunk<number | null> {
  return (dispatch, getState, { services }) => {
    const session = { date: selectAdhkarPeriod(getState(), services.clock.now()).date, window };
    const progress = selectAdhkarProgress(getState());
    const count = getItemCount(progress, session, item) + delta;
    if (count < 0 || count > item.repeat) return null;

    const record = setItemCount(progress, session, item, count);
    dispatch(adhkarRecordChanged({ scope: getAdhkarScope(window, item), record }));
    const t = selectTranslator(getState());
    services.screenReader.announce(t('adhkar.fraction', { done: count, total: item.repeat }));
    return count;
  };
}

/** Counts one repetition, unless the item is already finished. */
export function countAdhkarItem(window: AdhkarWindow, item: AdhkarItem): AppThunk<{ isFinished: boolean }> {
  return (dispatch) => {
    const count = dispatch(changeAdhkarCount(window, item, 1));
    if (count === null) return { isFinished: true };

    const isFinished = count === item.repeat;
    dispatch(triggerHaptic(isFinished ? 'success' : 'count'));
    return { isFinished };
  };
}

export function undoAdhkarItem(window: AdhkarWindow, item: AdhkarItem): AppThunk {
  return (dispatch) => {
    dispatch(changeAdhkarCount(window, item, -1));
  };
}
