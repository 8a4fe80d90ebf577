import type { ComponentProps } from 'react';
import { TouchableRipple } from 'react-native-paper';

/** Paper's touch feedback, clipped to the control's corners and announced as a button. It takes one child. */
export function Touchable(props: Omit<ComponentProps<typeof TouchableRipple>, 'ref'>) {
  return <TouchableRipple role="button" borderless {...props} />;
}
