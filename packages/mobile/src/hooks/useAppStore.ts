// Typed access to the store.

import { useDispatch, useSelector } from 'react-redux';
import { selectFormats, type Formats } from '../store/selectors/settings';
import type { AppDispatch, RootState } from '../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useFormats(): Formats {
  return useAppSelector(selectFormats);
}
