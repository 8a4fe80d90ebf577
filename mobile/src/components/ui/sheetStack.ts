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

let unsavedSheetCount = 0;

export function hasUnsavedSheetInput(): boolean {
  return unsavedSheetCount > 0;
}

/** Makes `hasUnsavedSheetInput` true while the calling sheet's `hasUnsavedInput` is. */
export function useReportUnsavedInput(hasUnsavedInput: boolean): void {
  useEffect(() => {
    if (!hasUnsavedInput) return;
    unsavedSheetCount += 1;
    return () => {
      unsavedSheetCount -= 1;
    };
  }, [hasUnsavedInput]);
}
