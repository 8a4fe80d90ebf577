import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { SlotKind } from '../../schedule/slots';
import { useColors, type ColorToken } from '../../theme';
import { AppText, Icon, type IconName } from '../ui';
import { CELL_RADIUS } from './gridLayout';

type Appearance = { background: ColorToken; foreground: ColorToken; icon?: IconName; opacity?: number };

export const SLOT_APPEARANCES: Record<SlotKind, Appearance> = {
  free: { background: 'primaryContainer', foreground: 'primary', icon: 'plus' },
  mine: { background: 'primary', foreground: 'onPrimary', icon: 'check-bold' },
  taken: { background: 'surfaceVariant', foreground: 'onSurfaceVariant', icon: 'account-outline' },
  watched: { background: 'surfaceVariant', foreground: 'primary', icon: 'bell-ring' },
  blocked: { background: 'warningContainer', foreground: 'warning', icon: 'wrench-outline' },
  past: { background: 'surfaceVariant', foreground: 'onSurfaceVariant', opacity: 0.4 },
  beyondHorizon: {
    background: 'surfaceVariant',
    foreground: 'onSurfaceVariant',
    icon: 'lock-outline',
    opacity: 0.5,
  },
};

type SlotTileProps = {
  kind: SlotKind;
  /** Replaces the icon on a taken slot. */
  apartmentLabel?: string;
  /** Defaults to the size that leads a list row. */
  style?: StyleProp<ViewStyle>;
};

/** A slot's state as a colour and a symbol. */
export function SlotTile({ kind, apartmentLabel, style = styles.rowSize }: SlotTileProps) {
  const colors = useColors();
  const { background, foreground, icon, opacity } = SLOT_APPEARANCES[kind];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background], opacity }, style]}>
      {kind === 'taken' && apartmentLabel ? (
        <AppText
          variant="caption"
          color={foreground}
          centered
          numberOfLines={apartmentLabel.includes(' ') ? 2 : 1}
          maxFontSizeMultiplier={1}
          style={styles.label}
        >
          {apartmentLabel}
        </AppText>
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: CELL_RADIUS, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  rowSize: { width: 40, height: 40 },
  label: { fontWeight: '500', maxWidth: '100%' },
});
