import { StyleSheet } from 'react-native';

import { LABEL_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText } from './AppText';

type SectionHeadingProps = {
  title: string;

  /** Leaves out the gap above, at the top of a screen or sheet. */
  isFirst?: boolean;
};

export function SectionHeading({ title, isFirst = false }: SectionHeadingProps) {
  return (
    <AppText
      variant="heading"
      role="heading"
      maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
      style={[styles.section, isFirst && styles.first]}
    >
      {title}
    </AppText>
  );
}

/** Names a run of rows inside a list, such as a month or a building. */
export function GroupHeading({ title }: { title: string }) {
  return (
    <AppText variant="label" color="onSurfaceVariant" role="heading" style={styles.group}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xl, marginBottom: spacing.xs },
  first: { marginTop: 0 },
  group: { marginTop: spacing.sm },
});
