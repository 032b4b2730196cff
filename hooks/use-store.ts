import { useDispatch, useSelector } from 'react-redux';

import type { RootState } from '@/store/root-reducer';
import type { Settings } from '@/store/settings/settings-schema';
import { selectSettings } from '@/store/settings/settings-slice';
import type { AppDispatch } from '@/store/store-types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export const useAppSelector = useSelector.withTypes<RootState>();

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppSelector((state) => selectSettings(state)[name]);
}
