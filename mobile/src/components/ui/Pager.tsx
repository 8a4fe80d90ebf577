import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { RoundButton } from './RoundButton';
import { useIsLargeText } from './useIsLargeText';

type PagerStep = { label: string; /** Absent at the end of the range. */ onPress?: () => void };

type PagerProps = { title: string; children?: ReactNode; previous: PagerStep; next: PagerStep };

function StepButton({ icon, label, onPress }: PagerStep & { icon: IconName }) {
  return <RoundButton icon={icon} label={label} disabled={!onPress} onPress={() => onPress?.()} />;
}

/** Names a week or a month, with `children` under the name, and steps to the adjacent ones. */
export function Pager({ title, children, previous, next }: PagerProps) {
  const isLargeText = useIsLargeText();
  useChangeAnnouncement(title);
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {!isLargeText && children}
        </View>
        <StepButton icon="chevron-left" {...previous} />
        <StepButton icon="chevron-right" {...next} />
      </View>
      {isLargeText && children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
});
