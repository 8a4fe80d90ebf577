import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The open sheets, from bottom to top. Screen readers reach only the top one. */
const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function useHasOpenSheet(): boolean {
  return useSheetStack((state) => state.sheetIds.length > 0);
}

/** Keeps the calling sheet on the stack while `isOpen`, and returns whether it is the top one. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) return;
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStack.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [isOpen, sheetId]);
  return useSheetStack(({ sheetIds }) => sheetIds[sheetIds.length - 1] === sheetId);
}

const useUnsavedSheetCount = create<number>(() => 0);

export function hasUnsavedSheetInput(): boolean {
  return useUnsavedSheetCount.getState() > 0;
}

/** Makes `hasUnsavedSheetInput` true while the calling sheet's `hasUnsavedInput` is. */
export function useReportUnsavedInput(hasUnsavedInput: boolean): void {
  useEffect(() => {
    if (!hasUnsavedInput) return;
    useUnsavedSheetCount.setState((count) => count + 1);
    return () => useUnsavedSheetCount.setState((count) => count - 1);
  }, [hasUnsavedInput]);
}
