import { StyleSheet, View } from 'react-native';

import { radii, tones, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

type IconAvatarProps = { icon: IconName; tone?: Tone; size?: number };

export function IconAvatar({ icon, tone = 'neutral', size = 44 }: IconAvatarProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={tone === 'neutral' ? 'onSurface' : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
