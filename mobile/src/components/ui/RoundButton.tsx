import { StyleSheet } from 'react-native';

import { radii, sizes, useColors, type ColorToken } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type RoundButtonProps = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Leaves out the circle and draws the icon in this color. */
  plainColor?: ColorToken;
};

export function RoundButton({ icon, label, onPress, disabled = false, plainColor }: RoundButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      style={[
        styles.button,
        !plainColor && { backgroundColor: colors.surfaceVariant },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={plainColor ?? 'onSurface'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
