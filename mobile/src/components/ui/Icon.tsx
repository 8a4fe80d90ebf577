import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ApplianceType } from '../../api/types';
import { useColors, type ColorToken } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const APPLIANCE_ICONS: Record<ApplianceType, IconName> = {
  washer: 'washing-machine',
  dryer: 'tumble-dryer',
  other: 'hanger',
};

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** A decorative icon; the control around it carries the label. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant' }: IconProps) {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
