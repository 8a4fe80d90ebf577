import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { SHEET_ANIMATION_MS, SheetSurface } from './SheetSurface';

export type SheetProps = {
  visible: boolean;
  /** The user dismissed the sheet, or another screen opened. */
  onClose: () => void;
  /** Mounted anew at each opening. Keep a form's state in here, around a `SheetContent`. */
  children: ReactNode;
};

/** A bottom sheet above everything else. A tap outside, a drag down and Android's back button close it. */
export function Sheet({ visible, onClose, children }: SheetProps) {
  const navigation = use(NavigationContext);
  // The caller may clear its data as it closes the sheet, so the last content stays for the exit animation.
  const [shown, setShown] = useState({ content: null as ReactNode, wasVisible: false, openCount: 0 });
  if (visible ? shown.content !== children || !shown.wasVisible : shown.wasVisible) {
    setShown({
      content: visible ? children : shown.content,
      wasVisible: visible,
      openCount: shown.openCount + (shown.wasVisible ? 0 : 1),
    });
  }

  useEffect(() => {
    if (visible || shown.content === null) return;
    const timeout = setTimeout(() => setShown((state) => ({ ...state, content: null })), SHEET_ANIMATION_MS);
    return () => clearTimeout(timeout);
  }, [visible, shown.content]);

  const closeSheet = useEffectEvent(onClose);
  useEffect(
    () => (visible ? navigation?.addListener('blur', () => closeSheet()) : undefined),
    [visible, navigation],
  );

  if (!shown.content) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetSurface key={shown.openCount} visible={visible} onClose={onClose}>
          {shown.content}
        </SheetSurface>
      </NavigationContext>
    </Portal>
  );
}
