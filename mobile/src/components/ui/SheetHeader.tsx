import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '../../theme';
import { AppText } from './AppText';
import { FittedTitle } from './FittedTitle';

export type SheetHeaderProps = {
  title: string;
  /** `display` for a slot's time range. */
  titleVariant?: Extract<TextVariant, 'title' | 'display'>;
  /** The small line above the title. */
  overline?: string;
  description?: string;
};

export function SheetHeader({ title, titleVariant = 'title', overline, description }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      {overline ? (
        <AppText variant="value" color="onSurfaceVariant">
          {overline}
        </AppText>
      ) : null}
      <FittedTitle title={title} variant={titleVariant} />
      {description ? (
        <AppText variant="value" color="onSurfaceVariant">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xxs, marginBottom: spacing.sm } });
