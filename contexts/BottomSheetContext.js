import { createContext, use } from 'react';

export const BottomSheetContext = createContext(false);

export function useIsInBottomSheet() {
  return use(BottomSheetContext);
}
